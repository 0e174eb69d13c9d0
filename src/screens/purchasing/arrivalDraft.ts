import {byProduct, type ReceiptPayload} from '@draybook/domain';
import {blankCount, lineOf, uncounted, type Count, type CountedLine} from '../../features/count';
import type {ExpectedLine} from '../shared/counting/ExpectedLine';

export type ArrivalDraft = Count & {
  deliveryNote: string;
  photoId: string | null;
  closeShort: boolean;
};

/** A counted line beside what is due of it now. */
export type ReviewLine = CountedLine & {productId: string; qtyDue: number};

export function blankArrival(): ArrivalDraft {
  return {...blankCount(), deliveryNote: '', photoId: null, closeShort: false};
}

/** The count of a receipt that the server refused. */
export function draftOf({id, lines, ...rest}: ReceiptPayload): ArrivalDraft {
  const {deliveryNote = '', photoId = null, closeShort = false} = rest;
  const counted = lines.map(({productId, ...line}) => [productId, {...uncounted, ...line}]);
  return {
    ...blankCount(),
    id,
    lines: Object.fromEntries(counted),
    deliveryNote,
    photoId,
    closeShort,
  };
}

export function reviewLinesOf(
  draft: ArrivalDraft,
  expected: readonly ExpectedLine[],
): ReviewLine[] {
  const due = byProduct(expected);
  return [...new Set([...due.keys(), ...Object.keys(draft.lines)])].map(productId => ({
    ...lineOf(draft, productId),
    productId,
    qtyDue: due.get(productId)?.qtyExpected ?? 0,
  }));
}

export function arrivingLinesOf(lines: ReviewLine[]): ReceiptPayload['lines'] {
  return lines
    .filter(line => line.qty + line.qtyRefused > 0)
    .map(line => ({...line, lots: line.lots.filter(lot => lot.lot.trim() || lot.bestBefore)}));
}
