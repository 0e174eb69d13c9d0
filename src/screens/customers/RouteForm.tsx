import {canOwnRoute, customerIdsOf, stopsFor, type RoutePayload} from '@draybook/domain';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField, useField} from '../../components';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useSavedAndBack} from '../../hooks/useSavedAndBack';
import {useByName, useRow} from '../../hooks/workspace';
import {FormPage} from '../shared/FormPage';
import {NamedChoice} from '../shared/NamedChoice';
import {StopsEditor} from './StopsEditor';
import {WeekdayField} from './WeekdayField';

function startOf(initial: Partial<RoutePayload> | undefined): Partial<RoutePayload> {
  if (!initial) return {weekdays: [], stops: []};
  return {customerIdsShown: customerIdsOf({stops: initial.stops ?? []}), ...initial};
}

export function RouteForm({initial}: {initial?: Partial<RoutePayload>}): ReactElement {
  const {t} = useTranslation();
  const isNew = !useRow('routes', initial?.id);
  const people = useByName('members').filter(canOwnRoute);
  const form = useCommandForm('route', startOf(initial), useSavedAndBack());
  const {control} = form;
  const owner = useField(control, 'ownerId');
  const stops = useField(control, 'stops');
  const customerIds = useMemo(() => customerIdsOf({stops: stops.value}), [stops.value]);
  const hasOwnerLeft = !!owner.value && !people.some(({id}) => id === owner.value);

  return (
    <FormPage
      title={t(isNew ? 'customers.newRoute' : 'customers.editRoute')}
      form={form}
      scroll={false}>
      <StopsEditor
        customerIds={customerIds}
        onChange={ids => stops.onChange(stopsFor(ids))}
        error={stops.error}>
        <TextField label={t('shell.name')} autoCapitalize="words" {...useField(control, 'name')} />
        <NamedChoice
          label={t('customers.owner')}
          icon="account"
          rows={people}
          {...owner}
          error={hasOwnerLeft ? t('problems.notInTheField') : owner.error}
        />
        <WeekdayField {...useField(control, 'weekdays')} />
      </StopsEditor>
    </FormPage>
  );
}
