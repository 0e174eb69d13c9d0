import {z} from 'zod';
import {mustFind, type Books, type Changes} from '../books';
import type {Actor} from '../documents';
import * as field from '../fields';
import {qtyByProduct} from '../lists';
import {noticeAbout} from '../notices/notice';
import {Refused} from '../refusal';
import {bookOrder} from '../sales/bookOrder';
import {goodsOrdered, mustBeUnderWay, type Order} from '../sales/order';
import {purchasesAfter} from '../sales/purchases';
import {checkUnlessHandedOver, handedOverMark} from '../stock/handedOver';
import {movesInto, movesOutOf, offShelves, type Goods} from '../stock/moves';
import {mustBeDriver} from '../stock/warehouse';
import {
  backOnVanAt,
  isActive,
  mustNotAwaitDecision,
  newDelivery,
  wayBackOf,
  type Delivery,
} from './delivery';
import {mustBeWithinOrder, orderWithLess} from './takenOff';
import {leaveOutOfCounts} from './unlisted';

export const dispatchPayload = z.object({
  id: field.id,
  orderId: field.id,
  driverId: field.id,
  /** To take over a delivery that is on the road: the driver who has it. */
  fromDriverId: field.id.optional(),
  /** What was picked. Left out, it is the whole order. */
  lines: field.linePerProduct(z.object({productId: field.id, qty: field.qty})).optional(),
  handedOver: handedOverMark,
});

export type DispatchPayload = z.infer<typeof dispatchPayload>;

function pickedOf({lines}: DispatchPayload, order: Order): Goods {
  const ordered = goodsOrdered(order);
  if (lines) mustBeWithinOrder(lines, ordered);
  return lines ?? ordered;
}

function asPicked(payload: DispatchPayload, order: Order): Order {
  const picked = qtyByProduct(pickedOf(payload, order));
  const short = order.lines
    .map(({productId, qty}) => ({productId, qty: qty - (picked.get(productId) ?? 0)}))
    .filter(line => line.qty > 0)
    .map(line => ({...line, reason: 'short'}) as const);
  return {...orderWithLess(order, short), driverId: payload.driverId};
}

/** Only an order that leaves short changes the store's account. */
function savePicked(order: Order, books: Books, at: string): Changes {
  return order.takenOff.length > 0 ? bookOrder(order, books, at) : {orders: [order]};
}

/** Moves what was picked, and frees the rest. */
function sendOut(payload: DispatchPayload, order: Order, books: Books, actor: Actor): Changes {
  const {driverId, handedOver} = payload;
  const leaving: Order = {...asPicked(payload, order), status: 'delivering'};
  const cause = {kind: 'order', documentId: order.id, handedOver} as const;
  const delivery = newDelivery(order, driverId, actor);
  return {
    ...savePicked(leaving, books, actor.at),
    ...leaveOutOfCounts(delivery, leaving.lines, books),
    deliveries: [delivery],
    customerPurchases: purchasesAfter(books, order.customerId, {userId: driverId, role: 'driver'}),
    reservations: offShelves(order.warehouseId, order.lines),
    stockMoves: movesOutOf(order.warehouseId, leaving.lines, cause),
  };
}

function refuseAsGone(order: Order): never {
  mustBeUnderWay(order);
  throw new Refused('The order is already on the road.', {code: 'alreadyDispatched'});
}

/** The goods have left the warehouse already, so nothing moves. */
function reassign(payload: DispatchPayload, order: Order, books: Books, actor: Actor): Changes {
  const {driverId, fromDriverId} = payload;
  mustBeUnderWay(order);
  const earlier = mustFind(books, 'deliveries', order.id);
  mustNotAwaitDecision(earlier);
  if (isActive(earlier) && earlier.driverId !== fromDriverId) refuseAsGone(order);
  const formerDriverIds = [...earlier.formerDriverIds, earlier.driverId];
  const delivery = {...newDelivery(order, driverId, actor), formerDriverIds};
  return {
    ...(driverId !== earlier.driverId && leaveOutOfCounts(delivery, order.lines, books)),
    orders: [{...order, driverId}],
    deliveries: [delivery],
    customerPurchases: purchasesAfter(books, order.customerId, {userId: driverId, role: 'driver'}),
  };
}

/** Goods left for an order that was cancelled or sent out meanwhile. They are on the van. */
function putOnVan(payload: DispatchPayload, order: Order, books: Books, actor: Actor): Changes {
  const {driverId} = payload;
  const {at, userId} = actor;
  const picked = pickedOf(payload, order);
  const warehouseId = wayBackOf(order, driverId, books);
  const out = {kind: 'order', documentId: order.id, handedOver: true} as const;
  const back = {...out, at: backOnVanAt(driverId, at, books)};
  const left = movesOutOf(order.warehouseId, picked, out);
  if (books.deliveries[order.id])
    return {
      stockMoves: [...left, ...movesInto(warehouseId, picked, {...back, kind: 'pickedTwice'})],
    };

  const cameBack = {warehouseId, at: back.at, userId};
  const ended = {status: 'cancelled', finishedAt: at, cameBack} as const;
  return {
    ...savePicked(asPicked(payload, order), books, at),
    deliveries: [{...newDelivery(order, driverId, actor), ...ended}],
    stockMoves: [...left, ...movesInto(warehouseId, picked, {...back, kind: 'orderCancel'})],
  };
}

/** A driver takes an order from the warehouse once, however many people record that. */
function isAnotherPick(payload: DispatchPayload, earlier: Delivery | undefined): boolean {
  const firstDriverId = earlier?.formerDriverIds[0] ?? earlier?.driverId;
  return !!payload.handedOver && !payload.fromDriverId && payload.driverId !== firstDriverId;
}

/** Gives a picked order to a driver, or a delivery to another one. */
export function dispatchOrder(payload: DispatchPayload, books: Books, actor: Actor): Changes {
  const order = mustFind(books, 'orders', payload.orderId);
  if (order.mode === 'van')
    throw new Refused('A van sale stays with its driver.', {code: 'vanSaleStays'});
  const driver = mustFind(books, 'members', payload.driverId);
  const isToPick = order.status === 'submitted';
  const isSpare = !isToPick && isAnotherPick(payload, books.deliveries[order.id]);
  const matters = checkUnlessHandedOver(payload, [
    (): unknown => mustBeDriver(books, driver.id),
    (): unknown => isSpare && refuseAsGone(order),
  ]);
  const notices = matters.map(matter => noticeAbout('orders', order, matter, actor));

  if (isToPick) return {...sendOut(payload, order, books, actor), notices};
  if (isSpare) return {...putOnVan(payload, order, books, actor), notices};
  return {...reassign(payload, order, books, actor), notices};
}
