import {receiptRepeatedBy, type Receipt} from '@draybook/domain';
import {selectRefused} from '../../features/outboxSelectors';
import {useHistory} from '../../hooks/useHistory';
import {useRecord} from '../../hooks/useRecord';
import {useAppSelector, useTable} from '../../hooks/workspace';

const noteOf = (receipt: Receipt): string => receipt.deliveryNote;

/** Looks for an earlier receipt of this delivery: on this phone, on the server, and in its refusal. */
export function useRepeatedReceipt(
  delivery: Parameters<typeof receiptRepeatedBy>[0],
): Receipt | undefined {
  const {id, supplierId, deliveryNote} = delivery;
  const refusal = useAppSelector(
    state => selectRefused(state).find(item => item.creates === id)?.lastError,
  );
  useRecord('receipts', refusal?.code === 'receiptRepeated' ? refusal.receiptId : null);
  const {rows} = useHistory('receipts', {
    where: {supplierId},
    search: {query: deliveryNote, textOf: noteOf},
  });
  return receiptRepeatedBy(delivery, [...Object.values(useTable('receipts')), ...rows]);
}
