import {pickListOf} from '@draybook/domain';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {ConfirmSheet, EmptyState, Page} from '../../components';
import {selectBooks} from '../../features/books';
import {lineOf} from '../../features/count';
import {useGo} from '../../hooks/useGo';
import {useAppSelector, useName} from '../../hooks/workspace';
import type {PickListParams} from '../../params/deliveries';
import {CountFooter} from '../shared/counting/CountFooter';
import {CountingView} from '../shared/counting/CountingView';
import {useFill} from '../shared/counting/useFill';
import {ScreenHeader} from '../shared/ScreenHeader';
import {HandOutSheets} from './HandOutSheets';
import {PickLineSheet} from './PickLineSheet';
import {usePickListDraft} from './pickListDraft';

/** Several orders, picked as one. Those that are cancelled or sent out meanwhile drop off it. */
export function PickListScreen(params: PickListParams): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const draft = usePickListDraft(params);
  const isUnfinished = useAppSelector(state => draft.key in state.drafts);
  const orders = useAppSelector(
    state =>
      params.orderIds
        .flatMap(id => selectBooks(state).orders[id] ?? [])
        .filter(order => order.status === 'submitted'),
    shallowEqual,
  );
  const warehouse = useName('warehouses', orders[0]?.warehouseId);
  const expected = useMemo(
    () => pickListOf(orders).map(({productId, qty}) => ({productId, qtyExpected: qty})),
    [orders],
  );
  const fill = useFill(draft, expected);
  const [sheet, setSheet] = useState<'handOut' | 'discard' | null>(null);
  const close = (): void => setSheet(null);
  const handOut = (): void => setSheet('handOut');
  const giveUp = {
    label: t('deliveries.together.discard'),
    onPress: (): void => setSheet('discard'),
  };
  const title = t('deliveries.together.title');
  const gone = params.orderIds.length - orders.length;

  function discard(): void {
    close();
    draft.discard();
    go.back();
  }

  if (orders.length === 0) {
    return (
      <Page header={<ScreenHeader title={title} />}>
        <EmptyState
          icon="dolly"
          tone="quiet"
          title={t('deliveries.noOutgoing.toPick')}
          text={t(isUnfinished ? 'deliveries.together.putBack' : 'deliveries.together.allGone')}
          action={{label: t('kit.done'), onPress: discard}}
        />
      </Page>
    );
  }
  return (
    <Page
      scroll={false}
      header={
        <ScreenHeader
          title={title}
          subtitle={`${t('deliveries.together.orders', {count: orders.length})} · ${gone > 0 ? t('deliveries.together.gone', {count: gone}) : warehouse}`}
          menu={[
            {icon: 'check-all', label: t('deliveries.picking.everything'), onPress: fill.start},
            {icon: 'trash-can-outline', danger: true, ...giveUp},
          ]}
        />
      }
      footer={
        <CountFooter
          draft={draft}
          expected={expected}
          fillLabel={t('deliveries.picking.everything')}
          onFilled={handOut}
          next={{label: t('deliveries.picking.assign'), onPress: handOut}}
        />
      }>
      <CountingView
        draft={draft}
        expected={expected}
        unlisted="refuse"
        renderSheet={(line, closeLine) => (
          <PickLineSheet draft={draft} line={line} onClose={closeLine} />
        )}
      />
      {fill.sheet}
      {sheet === 'handOut' && (
        <HandOutSheets
          // When an order drops off, the goods have to be shared out again.
          key={orders.length}
          orders={orders}
          picked={expected.map(line => ({...line, qty: lineOf(draft.get(), line.productId).qty}))}
          draft={draft}
          giveUp={giveUp}
          onClose={close}
        />
      )}
      {sheet === 'discard' && (
        <ConfirmSheet
          danger
          title={giveUp.label}
          text={t('deliveries.together.discardText')}
          confirmLabel={t('kit.discard')}
          onConfirm={discard}
          onClose={close}
        />
      )}
    </Page>
  );
}
