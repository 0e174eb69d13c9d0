import {dueDayOf, groupBy} from '@draybook/domain';
import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Checkbox, Chips, FilterChips, Notice, useSearch} from '../../components';
import {
  dispatchStages,
  selectOutgoing,
  type DispatchStage,
  type Outgoing,
} from '../../features/deliveries';
import {useGo} from '../../hooks/useGo';
import {useAppSelector, useMay, useToday} from '../../hooks/workspace';
import type {ListStart} from '../../params/lists';
import {ListHeader} from '../shared/ListHeader';
import {ListPage} from '../shared/ListPage';
import {useCustomerText} from '../shared/useCustomerText';
import {DispatchCard} from './DispatchCard';
import {usePickLists} from './pickListDraft';
import {StrandedDeliveries} from './StrandedDeliveries';
import {TogetherFooter} from './TogetherFooter';
import {useDispatchFilters} from './useDispatchFilters';

type Filter = DispatchStage | 'all';

export function DispatchScreen(start: ListStart): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const today = useToday();
  const mayOrder = useMay('order');
  const orderText = useCustomerText();
  const textOf = useCallback(({order}: Outgoing) => orderText(order), [orderText]);
  const outgoing = useAppSelector(selectOutgoing);
  const pickLists = usePickLists();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>(start.stage ?? 'all');
  const [tickedIds, setTickedIds] = useState<string[] | null>(null);

  const orders = useMemo(() => outgoing.map(({order}) => order), [outgoing]);
  const {rows, fits, day} = useDispatchFilters(orders);
  const found = useSearch(outgoing, query, textOf).filter(({order}) => fits(order));
  const byStage = groupBy(found, ({stage}) => stage);
  const shown = filter === 'all' ? found : (byStage.get(filter) ?? []);
  const titles = t('deliveries.stages', {returnObjects: true});
  const stages = dispatchStages
    .map(value => ({value, label: titles[value], count: byStage.get(value)?.length ?? 0}))
    .filter(({value, count}) => value !== 'stranded' || count > 0 || filter === value);

  const listedIds = new Set(pickLists.flatMap(list => list.orderIds));
  const isFree = ({id, stage}: Outgoing): boolean => stage === 'toPick' && !listedIds.has(id);
  const free = shown.filter(isFree).map(({order}) => order);
  const together = free.filter(order =>
    tickedIds ? tickedIds.includes(order.id) : dueDayOf(order, today) === day,
  );

  const open = useCallback(
    ({id, delivery}: Outgoing): void => {
      const list = pickLists.find(({orderIds}) => orderIds.includes(id));
      if (delivery) go.to('Delivery', {id});
      else if (list) go.to('PickList', {id: list.id, orderIds: list.orderIds});
      else go.to('Picking', {orderId: id});
    },
    [pickLists, go],
  );

  const tick = useCallback(({id}: Outgoing): void => {
    setTickedIds(ids => ids && (ids.includes(id) ? ids.filter(each => each !== id) : [...ids, id]));
  }, []);

  function leftToPick(orderIds: string[]): number {
    const ids = new Set(orderIds);
    return outgoing.filter(({id, stage}) => stage === 'toPick' && ids.has(id)).length;
  }

  function renderCard(each: Outgoing): ReactElement {
    if (!tickedIds || !isFree(each)) return <DispatchCard outgoing={each} onPress={open} />;
    return <DispatchCard outgoing={each} isTicked={tickedIds.includes(each.id)} onPress={tick} />;
  }

  return (
    <ListPage
      header={<ListHeader title={t('deliveries.dispatch')} />}
      search={{value: query, onChange: setQuery, placeholder: t('deliveries.search')}}
      above={
        <>
          <Chips<Filter>
            options={[{value: 'all', label: t('shell.all')}, ...stages]}
            value={filter}
            onChange={setFilter}
          />
          {rows.length > 0 && <FilterChips filters={rows} />}
          <StrandedDeliveries />
          {pickLists.map(({id, orderIds}) => (
            <Notice
              key={id}
              icon="clipboard-list"
              title={t('deliveries.together.unfinished')}
              detail={t('deliveries.together.orders', {count: leftToPick(orderIds)})}
              onPress={() => go.to('PickList', {id, orderIds})}
            />
          ))}
          {tickedIds && (
            <Checkbox
              label={t('deliveries.together.selectAll')}
              value={free.length > 0 && together.length === free.length}
              onChange={isAll => setTickedIds(isAll ? free.map(order => order.id) : [])}
            />
          )}
        </>
      }
      data={shown}
      sectionOf={({stage}) => titles[stage]}
      renderItem={renderCard}
      footer={
        (tickedIds || together.length > 1) && (
          <TogetherFooter
            orders={together}
            isSelecting={!!tickedIds}
            onSelecting={isSelecting => setTickedIds(isSelecting ? [] : null)}
          />
        )
      }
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
