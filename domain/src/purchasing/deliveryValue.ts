import type {Tables} from '../books';
import {depositAt} from '../catalogue/packaging';
import {newestFirst} from '../documents';
import {groupBy, sumOf} from '../lists';
import {minus, plus, type Tally} from '../tally';
import {costsOfLine, goodsCostOf, type Costs} from './costs';
import type {PurchaseReturn} from './purchaseReturn';
import {missingOf, type Receipt} from './receipt';

/** What a supplier may bill. Below 0, it is what they should credit. */
export type Value = {goodsCents: number; depositCents: number};

type PackagingTypes = Tables['packagingTypes'];

function depositOn(pieces: Tally, types: PackagingTypes, at: string): number {
  return sumOf(Object.values(types), type => (pieces[type.id] ?? 0) * depositAt(type, at));
}

export function valueOfReceipt(receipt: Receipt, types: PackagingTypes): Value {
  if (receipt.reversalId) return {goodsCents: 0, depositCents: 0};
  const kept = minus(plus({}, receipt.packaging), receipt.handedBack);
  return {
    goodsCents: goodsCostOf(receipt.lines),
    depositCents: depositOn(kept, types, receipt.createdAt),
  };
}

export function valueOfReturn(sentBack: PurchaseReturn, types: PackagingTypes): Value {
  return {
    goodsCents: 0 - goodsCostOf(sentBack.lines),
    depositCents: depositOn(minus({}, sentBack.packaging), types, sentBack.createdAt),
  };
}

export type NotTakenIn = Costs & {productId: string; qtyMissing: number; qtyRefused: number};

/** What these receipts refused, and what their orders still lacked after the last of them. */
export function notTakenInBy(receipts: readonly Receipt[]): NotTakenIn[] {
  const lines = receipts
    .filter(receipt => !receipt.reversalId)
    .sort(newestFirst)
    .flatMap(({id, purchaseOrderId, lines: own}) =>
      own.map(line => ({...line, key: (purchaseOrderId ?? id) + line.productId})),
    );
  return [...groupBy(lines, line => line.key).values()]
    .map(alike => {
      const [last] = alike;
      const qtyRefused = sumOf(alike, line => line.qtyRefused);
      const qtyMissing = missingOf({...last, qtyRefused});
      return {productId: last.productId, ...costsOfLine(last), qtyMissing, qtyRefused};
    })
    .filter(line => line.qtyMissing + line.qtyRefused > 0);
}
