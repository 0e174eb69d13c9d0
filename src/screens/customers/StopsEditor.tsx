import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ChoiceSheet,
  Column,
  FieldError,
  List,
  MenuSheet,
  SectionTitle,
  Text,
} from '../../components';
import {useInUse} from '../../hooks/useInUse';
import {useTable} from '../../hooks/workspace';
import {PlannedStop} from './PlannedStop';

type AddProps = {takenIds: string[]; onPick(customerId: string): void; onClose(): void};

function AddStopSheet({takenIds, ...sheet}: AddProps): ReactElement {
  const {t} = useTranslation();
  const customers = useInUse('customers');
  const routes = useTable('routes');
  const options = useMemo(() => {
    const taken = new Set(takenIds);
    return customers
      .filter(({id, status}) => status !== 'rejected' && !taken.has(id))
      .map(({id, name, routeId}) => ({id, title: name, detail: routes[routeId ?? '']?.name}));
  }, [customers, routes, takenIds]);
  return (
    <ChoiceSheet
      staysOpen
      title={t('customers.addStops')}
      options={options}
      emptyText={t('customers.noStoresLeft')}
      {...sheet}
    />
  );
}

type Props = {
  error: string | undefined;
  customerIds: string[];
  onChange(customerIds: string[]): void;
  /** The form's other fields, which scroll with the stops. */
  children: ReactNode;
};

export function StopsEditor({customerIds, onChange, error, children}: Props): ReactElement {
  const {t} = useTranslation();
  const customers = useTable('customers');
  const [isAdding, setAdding] = useState(false);
  const [menuId, setMenuId] = useState<string | null>(null);
  const lastIndex = customerIds.length - 1;

  function without(id: string): string[] {
    return customerIds.filter(each => each !== id);
  }

  function move(id: string, index: number): void {
    const others = without(id);
    onChange([...others.slice(0, index), id, ...others.slice(index)]);
  }

  return (
    <>
      <List
        data={customerIds}
        keyExtractor={String}
        header={
          <Column>
            {children}
            <SectionTitle title={t('customers.stops')} />
            {customerIds.length === 0 && <Text tone="quiet">{t('customers.noStopsText')}</Text>}
            {!!error && <FieldError error={error} />}
          </Column>
        }
        renderItem={id => (
          <PlannedStop
            name={customers[id]?.name ?? ''}
            index={customerIds.indexOf(id)}
            isLast={id === customerIds[lastIndex]}
            onMoveTo={to => move(id, to)}
            onMenu={() => setMenuId(id)}
          />
        )}
        footer={
          <Button
            variant="soft"
            icon="plus"
            label={t('customers.addStops')}
            onPress={() => setAdding(true)}
          />
        }
      />
      {isAdding && (
        <AddStopSheet
          takenIds={customerIds}
          onPick={id => onChange([...customerIds, id])}
          onClose={() => setAdding(false)}
        />
      )}
      {menuId && (
        <MenuSheet
          title={customers[menuId]?.name ?? ''}
          actions={[
            {
              icon: 'arrow-collapse-up',
              label: t('customers.makeFirst'),
              onPress: () => move(menuId, 0),
            },
            {
              icon: 'arrow-collapse-down',
              label: t('customers.makeLast'),
              onPress: () => move(menuId, lastIndex),
            },
            {
              icon: 'delete-outline',
              label: t('customers.removeStop'),
              danger: true,
              onPress: () => onChange(without(menuId)),
            },
          ]}
          onClose={() => setMenuId(null)}
        />
      )}
    </>
  );
}
