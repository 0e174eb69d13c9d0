import {mustHaveRole} from '../accounts/member';
import {mustNotBeArchived} from '../archiving';
import {mustBeNew, type Books, type Changes} from '../books';
import {mustBeOrderable} from '../catalogue/product';
import {mustBeApproved} from '../customers/customer';
import {newDelivery} from '../deliveries/delivery';
import {deliveryDayOf} from '../deliveries/deliveryDay';
import {newDocument, type Actor} from '../documents';
import {limits} from '../limits';
import {noticeAbout} from '../notices/notice';
import {Refused} from '../refusal';
import {checkUnlessHandedOver} from '../stock/handedOver';
import {movesOutOf, onShelves} from '../stock/moves';
import {mustBeFixedWarehouse, mustBeOwnVan, mustHaveDriven} from '../stock/warehouse';
import {bookOrder} from './bookOrder';
import {mustHaveCredit} from './credit';
import {totalsOf, type Order, type OrderPayload} from './order';
import {mustHaveGoodCaseSizes, mustHaveGoodPrices, oldPriceNotices, soldLine} from './prices';
import {lastOrderWith, purchasesAfter} from './purchases';

function mustSellFromThere({mode, warehouseId}: OrderPayload, books: Books, actor: Actor): void {
  if (mode === 'van') return mustHaveDriven(books, warehouseId, actor.userId);
  mustHaveRole(actor.role, ['manager', 'rep']);
  mustBeFixedWarehouse(books, warehouseId);
}

export function placeOrder(payload: OrderPayload, books: Books, actor: Actor): Changes {
  const {id, customerId, warehouseId, mode} = payload;
  mustBeNew(books, 'orders', id);
  const customer = mustBeApproved(books, customerId);
  mustSellFromThere(payload, books, actor);

  const lines = payload.lines.map(line => soldLine(line, customer, books, actor.at));
  const totals = totalsOf(lines);
  if (Math.max(totals.totalCents, totals.depositTotalCents) > limits.cents) {
    throw new Refused('The total is too large for one order.', {code: 'totalTooLarge'});
  }
  const isFromVan = mode === 'van';
  const handedOver = isFromVan && payload.handedOver;
  const matters = checkUnlessHandedOver({handedOver}, [
    (): unknown => isFromVan && mustBeOwnVan(books, warehouseId, actor.userId),
    (): unknown => mustNotBeArchived(customer),
    ...lines.map(line => (): unknown => mustBeOrderable(books, line.productId)),
    (): unknown => mustHaveGoodPrices(lines, customer, books, actor.at),
    (): unknown => mustHaveGoodCaseSizes(lines, books, actor.at),
    (): unknown => mustHaveCredit(books, customerId, totals.totalCents),
  ]);

  const order: Order = {
    ...newDocument(id, actor),
    ...totals,
    customerId,
    warehouseId,
    mode,
    lines,
    takenOff: [],
    deliverOn: deliveryDayOf(payload, actor),
    status: isFromVan ? 'delivering' : 'submitted',
    driverId: isFromVan ? actor.userId : null,
    signedAt: null,
    cancelReason: null,
  };
  return {
    ...bookOrder(order, books, actor.at),
    deliveries: isFromVan ? [newDelivery(order, actor.userId, actor)] : [],
    customerPurchases: purchasesAfter(books, customerId, actor, lastOrderWith(order, books)),
    notices: [
      ...matters.map(matter => noticeAbout('orders', order, matter, actor)),
      ...oldPriceNotices(order, books, actor),
    ],
    ...(isFromVan
      ? {stockMoves: movesOutOf(warehouseId, lines, {kind: 'order', documentId: id})}
      : {reservations: onShelves(warehouseId, lines)}),
  };
}
