import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chips, useSearch} from '../../components';
import {
  dispatchStages,
  selectOutgoing,
  type DispatchStage,
  type Outgoing,
} from '../../features/deliveries';
import {useGo} from '../../hooks/useGo';
import {useAppSelector, useMay} from '../../hooks/workspace';
import type {ListStart} from '../../params/lists';
import {ListHeader} from '../shared/ListHeader';
import {ListPage} from '../shared/ListPage';
import {useCustomerText} from '../shared/useCustomerText';
import {DispatchCard} from './DispatchCard';

type Filter = DispatchStage | 'all';

export function DispatchScreen(start: ListStart): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const mayOrder = useMay('order');
  const orderText = useCustomerText();
  const textOf = useCallback(({order}: Outgoing) => orderText(order), [orderText]);
  const outgoing = useAppSelector(selectOutgoing);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>(start.stage ?? 'all');
  const found = useSearch(outgoing, query, textOf);

  return (
    <ListPage
      header={<ListHeader title={t('deliveries.dispatch')} />}
      search={{value: query, onChange: setQuery, placeholder: t('deliveries.search')}}
      above={
        <Chips<Filter>
          options={[
            {value: 'all', label: t('shell.all')},
            ...dispatchStages.map(value => ({
              value,
              label: t(`deliveries.stages.${value}`),
              count: outgoing.filter(({stage}) => stage === value).length,
            })),
          ]}
          value={filter}
          onChange={setFilter}
        />
      }
      data={found.filter(({stage}) => filter === 'all' || stage === filter)}
      sectionOf={({stage}) => t(`deliveries.stages.${stage}`)}
      renderItem={each => <DispatchCard {...each} />}
      empty={{
        icon: 'dolly',
        title: t(`deliveries.noOutgoing.${filter}`),
        text: t('deliveries.noOutgoingText'),
      }}
      create={
        mayOrder &&
        outgoing.length === 0 && {
          label: t('orders.newOrder'),
          onPress: () => go.to('OrderForm', {}),
        }
      }
    />
  );
}
