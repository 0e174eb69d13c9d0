import type {TableName} from '@draybook/domain';
import {useRecord} from './useRecord';

/** The record whose screen shows this one. A reversal or a correction shows on its receipt. */
export function useShownRecordId(table: TableName, id: string | null): string | null | undefined {
  const ofReceipt = table === 'receiptReversals' || table === 'receiptCorrections' ? table : null;
  const {row} = useRecord(ofReceipt ?? 'receiptReversals', ofReceipt && id);
  return ofReceipt ? row?.receiptId : id;
}
