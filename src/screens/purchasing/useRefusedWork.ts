import type {Books} from '@draybook/domain';
import {shallowEqual} from 'react-redux';
import {selectBooks} from '../../features/books';
import {selectSetAside} from '../../features/outboxSelectors';
import type {OutboxItem} from '../../features/outboxSlice';
import type {State} from '../../features/store';
import {useAppSelector} from '../../hooks/workspace';

/** The order and the receipt that an item is about. */
function recordsOf({entity, payload}: OutboxItem, books: Books): unknown[] {
  if (entity === 'purchaseOrder') return [payload.id];
  if ('receiptId' in payload)
    return [payload.receiptId, books.receipts[payload.receiptId ?? '']?.purchaseOrderId];
  return [
    'purchaseOrderId' in payload && payload.purchaseOrderId,
    'replacesId' in payload && payload.replacesId,
  ];
}

/** The work on an order or a receipt that the server refused, and what waits for it. */
export function selectRefusedWork(state: State, recordId: string): OutboxItem[] {
  return selectSetAside(state).filter(item =>
    recordsOf(item, selectBooks(state)).includes(recordId),
  );
}

export function useRefusedWork(recordId: string): OutboxItem[] {
  return useAppSelector(state => selectRefusedWork(state, recordId), shallowEqual);
}
