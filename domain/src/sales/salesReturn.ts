import {z} from 'zod';
import {mustBeNew, mustFind, type Books, type Changes} from '../books';
import {type Actor} from '../documents';
import * as field from '../fields';
import {noticeAbout, type ManagerNotice} from '../notices/notice';
import {returnLines} from '../returnLines';
import {movesBackInto, movesBackOutOf} from '../stock/moves';
import {mustHaveDriven} from '../stock/warehouse';
import {negated} from '../tally';
import {newVoidable, originalOf, voided, type Voidable} from '../voiding';
import {oppositeOf, postToAccount, returnEntry} from './account';
import {purchasesAfter} from './purchases';
import {
  boughtAfter,
  creditedPackagingOf,
  creditReturn,
  uncreditedOf,
  type Bought,
  type CreditedLine,
} from './returnCredit';
import {goodsBroughtBy, linesWhenVoided} from './returnedGoods';

export const salesReturnPayload = z.object({
  id: field.id,
  customerId: field.id,
  warehouseId: field.id,
  lines: returnLines,
  /** "Enter it again": the void return whose time it keeps. */
  replacesId: field.id.optional(),
});

export const salesReturnVoidPayload = z.object({
  id: field.id,
  salesReturnId: field.id,
  reason: field.reason,
});

export type SalesReturnPayload = z.infer<typeof salesReturnPayload>;

export type SalesReturn = Voidable &
  Pick<SalesReturnPayload, 'customerId' | 'warehouseId'> & {
    kind: 'sales' | 'van';
    /** `qtyGone` are the damaged units that had left their place when the return was voided. */
    lines: (CreditedLine & {qtyGone?: number})[];
    creditCents: number;
  };

/** A phone that doesn't keep these purchases credits nothing, until the server has worked it out. */
function boughtBy(customerId: string, books: Books): Bought {
  return books.customerPurchases[customerId]?.products ?? {};
}

/** Tells the managers of goods that came into stock though the store never signed for them. */
export function neverBoughtNotices(taken: SalesReturn, actor: Actor): ManagerNotice[] {
  const lines = taken.lines
    .map(line => ({productId: line.productId, qty: uncreditedOf(line)}))
    .filter(line => line.qty > 0);
  return lines.length > 0
    ? [noticeAbout('salesReturns', taken, {kind: 'neverBought', lines}, actor)]
    : [];
}

export function takeReturn(payload: SalesReturnPayload, books: Books, actor: Actor): Changes {
  const {id, customerId, warehouseId} = payload;
  mustBeNew(books, 'salesReturns', id);
  const original = originalOf('salesReturns', payload, books, actor);
  if (actor.role === 'driver') mustHaveDriven(books, warehouseId, actor.userId);
  const kind = mustFind(books, 'warehouses', warehouseId).type === 'van' ? 'van' : 'sales';
  for (const line of payload.lines) mustFind(books, 'products', line.productId);

  const {left, ...credit} = creditReturn(payload.lines, boughtBy(customerId, books));
  const taken: SalesReturn = {
    ...newVoidable(id, actor, original),
    ...credit,
    customerId,
    warehouseId,
    kind,
  };
  return {
    salesReturns: original ? [original, taken] : [taken],
    ...postToAccount(books, customerId, {
      entry: returnEntry(taken),
      packaging: negated(creditedPackagingOf(taken)),
    }),
    customerPurchases: purchasesAfter(books, customerId, actor, {products: left}),
    stockMoves: movesBackInto(warehouseId, goodsBroughtBy(taken, original), {
      kind: 'salesReturn',
      documentId: id,
      at: original?.createdAt,
    }),
    notices: neverBoughtNotices(taken, actor),
  };
}

/** The goods leave stock and the store owes for them again, as if they had never come back. */
export function voidReturn(
  {salesReturnId, reason}: z.infer<typeof salesReturnVoidPayload>,
  books: Books,
  actor: Actor,
): Changes {
  const taken = mustFind(books, 'salesReturns', salesReturnId);
  const {id, customerId, warehouseId, createdAt} = taken;
  const lines = linesWhenVoided(taken, books.stock);
  const leaving = lines.map(line => ({...line, qty: line.qty - line.qtyGone}));
  const credited = lines.flatMap(({productId, credits}) =>
    credits.map(credit => ({...credit, productId})),
  );
  const products = boughtAfter(credited.reverse(), boughtBy(customerId, books));
  return {
    salesReturns: [voided({...taken, lines}, reason, actor)],
    ...postToAccount(books, customerId, {
      entry: oppositeOf(returnEntry(taken)),
      packaging: creditedPackagingOf(taken),
      needsRecount: true,
    }),
    customerPurchases: purchasesAfter(books, customerId, actor, {products}),
    stockMoves: movesBackOutOf(warehouseId, leaving, {
      kind: 'salesReturnVoid',
      documentId: id,
      at: createdAt,
    }),
  };
}
