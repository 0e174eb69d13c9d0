import {mustHaveRole} from '../accounts/member';
import {mustBeNew, mustFind, type Books, type Changes} from '../books';
import {mustBeOrderable} from '../catalogue/product';
import {mustBeApproved} from '../customers/customer';
import {newDelivery} from '../deliveries/delivery';
import {newDocument, type Actor} from '../documents';
import {limits} from '../limits';
import {Refused} from '../refusal';
import {movesOutOf} from '../stock/stock';
import {mustBeFixedWarehouse, mustBeOwnVan} from '../stock/warehouse';
import {withUnsigned} from './account';
import {checkCredit} from './credit';
import {totalsOf, type Order, type OrderLine, type OrderPayload} from './order';
import {purchasesAfter} from './purchases';

/** Any price that the product has had is good, since the order may have been taken offline. */
function soldLine(line: OrderPayload['lines'][number], books: Books): OrderLine {
  const {name, priceCents, pastPricesCents, packagingTypeId} = mustBeOrderable(
    books,
    line.productId,
  );
  if (line.priceCents !== priceCents && !pastPricesCents.includes(line.priceCents)) {
    throw new Refused('The product has never had this price.', {code: 'unknownPrice', name});
  }
  const packaging = packagingTypeId && mustFind(books, 'packagingTypes', packagingTypeId);
  return {
    ...line,
    packagingTypeId,
    depositCents: packaging ? (line.depositCents ?? packaging.depositCents) : 0,
  };
}

function mustSellFromThere({mode, warehouseId}: OrderPayload, books: Books, actor: Actor): void {
  if (mode === 'van') return mustBeOwnVan(books, warehouseId, actor.userId);
  mustHaveRole(actor.role, ['manager', 'rep']);
  mustBeFixedWarehouse(books, warehouseId);
}

export function placeOrder(payload: OrderPayload, books: Books, actor: Actor): Changes {
  const {id, customerId, warehouseId, mode} = payload;
  mustBeNew(books, 'orders', id);
  mustBeApproved(books, customerId);
  mustSellFromThere(payload, books, actor);

  const lines = payload.lines.map(line => soldLine(line, books));
  const totals = totalsOf(lines);
  if (Math.max(totals.totalCents, totals.depositTotalCents) > limits.cents) {
    throw new Refused('The total is too large for one order.', {code: 'totalTooLarge'});
  }
  const credit = checkCredit(books, customerId, totals.totalCents);
  if (credit.overCents > 0)
    throw new Refused('The order is over the credit limit.', {code: 'overCredit', ...credit});

  const isFromVan = mode === 'van';
  const order: Order = {
    ...newDocument(id, actor),
    ...totals,
    customerId,
    warehouseId,
    mode,
    lines,
    status: isFromVan ? 'delivering' : 'submitted',
    driverId: isFromVan ? actor.userId : null,
    signedAt: null,
    cancelReason: null,
  };
  const account = mustFind(books, 'customerAccounts', customerId);
  const lastOrder = {at: actor.at, lines: lines.map(({productId, qty}) => ({productId, qty}))};
  return {
    orders: [order],
    deliveries: isFromVan ? [newDelivery(order, actor.userId, actor)] : [],
    customerAccounts: [withUnsigned(account, id, totals.totalCents)],
    customerPurchases: purchasesAfter(books, customerId, actor, {lastOrder}),
    stockMoves: movesOutOf(warehouseId, lines, {kind: 'order', documentId: id}),
  };
}
