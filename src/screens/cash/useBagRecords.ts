import {
  cashOfPayment,
  cashOfRefund,
  isUncounted,
  newestFirst,
  stands,
  type CashBag,
  type CashHandIn,
  type Payment,
  type Refund,
} from '@draybook/domain';
import {useHistory, type Paging} from '../../hooks/useHistory';
import {useMay} from '../../hooks/workspace';

export type BagRecord = Payment | Refund | CashHandIn;

/** What makes up a bag, newest first: everything from the last hand-in on. */
export function useBagRecords(bag: CashBag): {records: BagRecord[]; paging: Paging} {
  // A keeper counts cash, and may not read the stores' payments.
  const onlyThisPhone = !useMay('payment');
  const payments = useHistory('payments', {where: {handledBy: bag.id}, onlyThisPhone});
  const refunds = useHistory('refunds', {where: {handledBy: bag.id}, onlyThisPhone});
  const handIns = useHistory('cashHandIns', {where: {holderId: bag.id}});
  const records = [
    ...payments.rows.filter(payment => isUncounted(cashOfPayment(payment), bag)),
    ...refunds.rows.filter(refund => isUncounted(cashOfRefund(refund), bag)),
    ...handIns.rows.filter(handIn => handIn.createdAt >= (bag.countedAt ?? '')),
  ];
  return {
    records: records.filter(stands).sort(newestFirst),
    paging: (onlyThisPhone ? handIns : payments).paging,
  };
}
