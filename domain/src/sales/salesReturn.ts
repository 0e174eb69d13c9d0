import {z} from 'zod';
import {mustBeNew, mustFind, type Books, type Changes} from '../books';
import {newDocument, type Actor, type Document} from '../documents';
import * as field from '../fields';
import {sumOf} from '../lists';
import {returnLines, type ReturnLine} from '../returnLines';
import {movesInto} from '../stock/moves';
import {mustReach} from '../stock/warehouse';
import {minus, packagingOf} from '../tally';
import {settle} from './account';
import {purchasesAfter, type CustomerPurchases} from './purchases';

export const salesReturnPayload = z.object({
  id: field.id,
  customerId: field.id,
  warehouseId: field.id,
  lines: returnLines,
});

export type SalesReturnPayload = z.infer<typeof salesReturnPayload>;

export type CreditedLine = ReturnLine & {
  qtyCredited: number;
  priceCents: number;
  packagingTypeId: string | null;
};

export type SalesReturn = Document &
  Omit<SalesReturnPayload, 'lines'> & {
    kind: 'sales' | 'van';
    lines: CreditedLine[];
    creditCents: number;
  };

type Bought = CustomerPurchases['products'];

const neverBought = {qty: 0, priceCents: 0, packagingTypeId: null};

/** Credits units at the price last paid, up to what was bought and not yet returned. */
export function creditReturn(
  returned: ReturnLine[],
  bought: Bought,
): {lines: CreditedLine[]; creditCents: number; left: Bought} {
  const left: Bought = {};
  const lines = returned.map(line => {
    const {qty, ...sale} = left[line.productId] ?? bought[line.productId] ?? neverBought;
    const qtyCredited = Math.min(line.qty, qty);
    if (qtyCredited > 0) left[line.productId] = {...sale, qty: qty - qtyCredited};
    return {...line, ...sale, qtyCredited};
  });
  return {lines, left, creditCents: sumOf(lines, line => line.qtyCredited * line.priceCents)};
}

/** Units that go back into stock with no credit. */
export function uncreditedOf(line: CreditedLine): number {
  return line.qty - line.qtyCredited;
}

export function takeReturn(payload: SalesReturnPayload, books: Books, actor: Actor): Changes {
  const {id, customerId, warehouseId} = payload;
  mustBeNew(books, 'salesReturns', id);
  const account = mustFind(books, 'customerAccounts', customerId);
  const kind = mustReach(books, warehouseId, actor).type === 'van' ? 'van' : 'sales';
  for (const line of payload.lines) mustFind(books, 'products', line.productId);

  // A phone that doesn't keep these purchases credits nothing, until the server has worked it out.
  const bought = books.customerPurchases[customerId]?.products ?? {};
  const {lines, creditCents, left} = creditReturn(payload.lines, bought);
  const credit = {documentId: id, cents: creditCents, at: actor.at, orderIds: [], forOrderId: null};
  const packaging = minus(
    account.packaging,
    packagingOf(lines.map(line => ({...line, qty: line.qtyCredited}))),
  );
  return {
    salesReturns: [
      {...newDocument(id, actor), ...payload, kind, lines, creditCents, finishedAt: actor.at},
    ],
    ...settle(
      {...account, packaging, unapplied: [...account.unapplied, credit]},
      books.payments,
      actor.at,
    ),
    customerPurchases: purchasesAfter(books, customerId, actor, {products: left}),
    stockMoves: movesInto(warehouseId, lines, {kind: 'salesReturn', documentId: id}),
  };
}
