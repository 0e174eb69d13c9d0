import {byProduct, dueOf, palletsTakenIn, type PurchaseOrder} from '@draybook/domain';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {showDone, showProblem} from '../../components';
import {selectBooks} from '../../features/books';
import {straysOf, withoutStrays, type KnownStray} from '../../features/countScans';
import {selectAwaitedOrders} from '../../features/purchasing';
import {takeScan} from '../../features/takeScan';
import type {Draft} from '../../hooks/useDraft';
import {useGo} from '../../hooks/useGo';
import {useHistory} from '../../hooks/useHistory';
import {useAppSelector, useWorkspace} from '../../hooks/workspace';
import type {Truck} from '../../params/purchasing';
import type {Dock} from '../shared/counting/ExpectedLine';
import {
  arrivalKeyOf,
  firstDraftOf,
  selectArrivalDraft,
  selectIsBeingCounted,
  withTurnedAway,
  type ArrivalDraft,
} from './arrivalDraft';
import {truckOf} from './truck';
import {useDateWarning} from './useDateWarning';

type Awaiting = {order: PurchaseOrder; qtyDue: number};

/** By product, the first of the supplier's other orders that awaits it. */
function useOtherOrders({purchaseOrderId, supplierId}: Truck): Map<string, Awaiting> {
  const awaited = useAppSelector(selectAwaitedOrders);
  return useMemo(() => {
    const others = awaited.filter(
      order => order.supplierId === supplierId && order.id !== purchaseOrderId,
    );
    const lines = others.flatMap(order =>
      order.lines.map(line => ({order, productId: line.productId, qtyDue: dueOf(line)})),
    );
    return byProduct(lines.filter(line => line.qtyDue > 0).reverse());
  }, [awaited, purchaseOrderId, supplierId]);
}

export function useDock(truck: Truck, draft: Draft<ArrivalDraft>): Dock {
  const {purchaseOrderId, warehouseId} = truck;
  const {t} = useTranslation();
  const go = useGo();
  const {store, drafts} = useWorkspace();
  const otherOrders = useOtherOrders(truck);
  const earlier = useHistory('receipts', {
    where: {purchaseOrderId},
    onlyThisPhone: !purchaseOrderId,
  }).rows;

  const nameOf = (order: PurchaseOrder): string => order.number ?? t('purchasing.newOrder');

  function postedOn(sscc: string): string | undefined {
    const receipts = [...earlier, ...Object.values(selectBooks(store.getState()).receipts)];
    const standing = receipts.filter(
      each => each.supplierId === truck.supplierId && !each.reversalId,
    );
    return palletsTakenIn(standing.flatMap(receipt => receipt.lines)).get(sscc);
  }

  /** Moves the scans to the other order's count, and goes there if nothing is left of this one. */
  async function countOn({order, qtyDue}: Awaiting, {key}: KnownStray): Promise<void> {
    const other = {...truckOf(order), warehouseId};
    const strays = straysOf(draft.get(), key);
    const expectation = {
      qtyOf: (): number => qtyDue,
      takes: (): boolean => true,
      postedOn,
      lastCountedId: null,
    };
    const counted = strays.reduce(
      (count, stray) => takeScan(count, {...stray, replaces: []}, expectation).count,
      selectArrivalDraft(store.getState(), other) ?? firstDraftOf(other),
    );
    try {
      await drafts.save(arrivalKeyOf(other), counted);
    } catch {
      showProblem(t('problems.notSaved'));
    }
    draft.update(count => withoutStrays(count, strays));
    if (selectIsBeingCounted(store.getState(), truck))
      showDone(t('purchasing.countedOn', {order: nameOf(order)}));
    else go.instead('ArrivalCount', other);
  }

  return {
    postedOn,
    dateWarningOf: useDateWarning(),
    turnAway: key => draft.update(count => withTurnedAway(count, key)),
    otherOrderOf(productId) {
      const awaiting = otherOrders.get(productId);
      return (
        awaiting && {name: nameOf(awaiting.order), countThere: stray => countOn(awaiting, stray)}
      );
    },
  };
}
