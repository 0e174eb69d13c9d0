import type {ReceiptPayload} from '@draybook/domain';
import {
  blankCount,
  countOf,
  expectedOrCounted,
  lineOf,
  linesCounted,
  type CountedLine,
} from '../../features/count';
import type {DraftKey, DraftOf} from '../../features/draftShapes';
import type {State} from '../../features/store';
import type {Truck} from '../../params/purchasing';
import type {ExpectedLine} from '../shared/counting/ExpectedLine';

const FOLDER = 'arrival/';

export type ArrivalDraft = DraftOf<'arrival'>;

/** A counted line beside what is due of it now. */
export type ReviewLine = CountedLine & {productId: string; qtyDue: number};

export function arrivalKeyOf({
  refused,
  purchaseOrderId,
  supplierId,
  warehouseId,
}: Truck): DraftKey<'arrival'> {
  const about = refused?.id ?? purchaseOrderId ?? `${supplierId}/${warehouseId}`;
  return `${FOLDER}${about}`;
}

export function firstDraftOf({refused, ...truck}: Truck): ArrivalDraft {
  const {deliveryNote = '', photoId = null, closeShort = false} = refused ?? {};
  const count = refused ? countOf(refused.id, refused.lines) : blankCount();
  return {...count, truck: refused ? null : truck, deliveryNote, photoId, closeShort};
}

/** The trucks whose goods are partly counted and not yet posted. */
export function selectTrucksInHand({drafts}: State): Truck[] {
  return Object.entries(drafts)
    .filter(([key]) => key.startsWith(FOLDER))
    .map(([, draft]) => draft as ArrivalDraft)
    .filter(draft => linesCounted(draft) + draft.strays.length > 0)
    .flatMap(draft => draft.truck ?? []);
}

export function reviewLinesOf(
  draft: ArrivalDraft,
  expected: readonly ExpectedLine[],
): ReviewLine[] {
  return expectedOrCounted(draft, expected).map(({productId, qtyExpected}) => ({
    ...lineOf(draft, productId),
    productId,
    qtyDue: qtyExpected,
  }));
}

export function arrivingLinesOf(lines: ReviewLine[]): ReceiptPayload['lines'] {
  return lines
    .filter(line => line.qty + line.qtyRefused > 0)
    .map(line => ({...line, lots: line.lots.filter(lot => lot.lot.trim() || lot.bestBefore)}));
}
