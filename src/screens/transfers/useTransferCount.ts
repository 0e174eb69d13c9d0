import type {Transfer} from '@draybook/domain';
import {useMemo} from 'react';
import {blankCount, countOf} from '../../features/count';
import type {DraftOf} from '../../features/draftShapes';
import {useDraft, type Draft} from '../../hooks/useDraft';
import {useRecord} from '../../hooks/useRecord';
import type {TransferCountParams} from '../../params/stock';
import type {ExpectedLine} from '../shared/counting/ExpectedLine';
import {useWayText} from '../shared/goods/useWayText';

type TransferCount = {
  transfer: Transfer | undefined;
  way: string;
  draft: Draft<DraftOf<'transferReceipt'>>;
  expected: ExpectedLine[];
};

export function useTransferCount({transferId, refused}: TransferCountParams): TransferCount {
  const transfer = useRecord('transfers', transferId).row;
  const draft = useDraft(`transferReceipt/${refused?.id ?? transferId}`, () => ({
    ...(refused ? countOf(refused.id, refused.lines) : blankCount()),
    lossReason: refused?.lossReason ?? '',
  }));
  const expected = useMemo(
    () => (transfer?.lines ?? []).map(({productId, qty}) => ({productId, qtyExpected: qty})),
    [transfer],
  );
  return {transfer, draft, expected, way: useWayText(transfer?.fromId ?? '', transfer?.toId ?? '')};
}
