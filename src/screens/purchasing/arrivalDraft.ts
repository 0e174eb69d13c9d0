import {
  CODE_LENGTH,
  countedOf,
  limits,
  printedForm,
  qtyOfScan,
  receivedOf,
  reconciled,
  statedOn,
  sumOf,
  type ArrivingLine,
  type Receipt,
  type ReceiptPayload,
} from '@draybook/domain';
import {v4 as newId} from 'uuid';
import {countOf, expectedOrCounted, lineOf, linesCounted, withTyped} from '../../features/count';
import {straysOf, withoutStrays} from '../../features/countScans';
import {draftsOfKind, type DraftKey, type DraftOf} from '../../features/draftShapes';
import type {State} from '../../features/store';
import type {Truck} from '../../params/purchasing';
import type {ExpectedLine} from '../shared/counting/ExpectedLine';

export type ArrivalDraft = DraftOf<'arrival'>;

/** A line as it will be posted, beside what is due of it now. */
export type ReviewLine = Required<ArrivingLine> & {qtyDue: number};

export function arrivalKeyOf(truck: Truck): DraftKey<'arrival'> {
  if (truck.refused) return `arrival/${truck.refused.id}`;
  if (truck.replacesId) return `arrival/again/${truck.replacesId}`;
  return `arrival/${truck.purchaseOrderId ?? `${truck.supplierId}/${truck.warehouseId}`}`;
}

/** It starts from the receipt that the server refused, or from a reversed one, or from nothing. */
export function firstDraftOf({refused, ...truck}: Truck, reversed?: Receipt): ArrivalDraft {
  const before: Partial<ReceiptPayload> =
    refused ?? (reversed ? {...reversed, ...statedOn(reversed)} : {});
  const lines = (before.lines ?? [])
    .filter(line => line.qty || line.qtyRefused)
    .map(line => ({
      ...countedOf(line),
      productId: line.productId,
      pallets: line.pallets ?? [],
      confirmedExcess: line.confirmedExcess ?? 0,
    }));
  return {
    ...countOf(refused?.id ?? newId(), lines),
    truck: refused ? null : truck,
    deliveryNote: before.deliveryNote ?? '',
    photoId: before.photoId ?? null,
    turnedAway: before.turnedAway ?? [],
    packaging: before.packaging ?? [],
    handedBack: before.handedBack ?? [],
    confirmedShort: before.confirmedShort ?? [],
    confirmedRepeatOf: null,
  };
}

function isStarted(draft: ArrivalDraft | undefined): boolean {
  return !!draft && linesCounted(draft) + draft.strays.length + draft.turnedAway.length > 0;
}

export function selectArrivalDraft({drafts}: State, truck: Truck): ArrivalDraft | undefined {
  return drafts[arrivalKeyOf(truck)] as ArrivalDraft | undefined;
}

export function selectIsBeingCounted(state: State, truck: Truck): boolean {
  return isStarted(selectArrivalDraft(state, truck));
}

/** The trucks whose goods are partly counted and not yet posted. */
export function selectTrucksInHand({drafts}: State): Truck[] {
  return draftsOfKind(drafts, 'arrival')
    .filter(isStarted)
    .flatMap(draft => draft.truck ?? []);
}

/** A known product becomes a line that is all refused. An unknown code is noted as it is. */
export function withTurnedAway(before: ArrivalDraft, key: string): ArrivalDraft {
  const strays = straysOf(before, key);
  const draft = withoutStrays(before, strays);
  const known = strays.filter(stray => stray.kind === 'known');
  if (known[0]) {
    const line = reconciled(lineOf(draft, known[0].productId));
    const qty = sumOf(known, qtyOfScan);
    return withTyped(draft, known[0].productId, {
      qty: line.qty + qty,
      qtyRefused: line.qtyRefused + qty,
      refusedReason: 'wrong',
    });
  }

  const code = printedForm(key).slice(0, CODE_LENGTH);
  const earlier = draft.turnedAway.find(each => each.code === code);
  const qty = Math.min(limits.qty, (earlier?.qty ?? 0) + sumOf(strays, stray => stray.packs ?? 0));
  return {
    ...draft,
    turnedAway: [...draft.turnedAway.filter(each => each !== earlier), {code, qty}],
  };
}

export function reviewLinesOf(
  draft: ArrivalDraft,
  expected: readonly ExpectedLine[],
): ReviewLine[] {
  return expectedOrCounted(draft, expected).map(({productId, qtyExpected}) => {
    const line = lineOf(draft, productId);
    const {pallets, confirmedExcess} = line;
    return {...receivedOf(line), productId, pallets, confirmedExcess, qtyDue: qtyExpected};
  });
}
