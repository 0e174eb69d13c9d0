import {z} from 'zod';
import {mustBeOwn, warehouseRoles} from '../accounts/member';
import {mustFind, type Books, type Changes} from '../books';
import {backOnVanAt, mustNotAwaitDecision, wayBackOf} from '../deliveries/delivery';
import type {Actor} from '../documents';
import * as field from '../fields';
import {noticeAbout} from '../notices/notice';
import {movesInto, offShelves} from '../stock/moves';
import {bookOrder} from './bookOrder';
import {mustBeUnderWay} from './order';
import {purchasesWithout} from './purchases';

export const orderCancelPayload = z.object({id: field.id, orderId: field.id, reason: field.reason});

/** Goods that have left are on the driver's van. Money paid ahead covers other invoices. */
export function cancelOrder(
  {orderId, reason}: z.infer<typeof orderCancelPayload>,
  books: Books,
  actor: Actor,
): Changes {
  const order = mustFind(books, 'orders', orderId);
  if (!warehouseRoles.includes(actor.role)) mustBeOwn(order.createdBy, actor.userId);
  mustBeUnderWay(order);
  const delivery = books.deliveries[orderId];
  if (delivery) mustNotAwaitDecision(delivery);

  const {at, userId} = actor;
  const ended = {status: 'cancelled', finishedAt: at} as const;
  const booked = {
    ...bookOrder({...order, ...ended, cancelReason: reason}, books, at),
    customerPurchases: purchasesWithout(order, books),
  };
  if (!order.driverId) return {...booked, reservations: offShelves(order.warehouseId, order.lines)};

  // A cancellation that was made offline can be older than the dispatch.
  const endedAt = delivery && delivery.createdAt > at ? delivery.createdAt : at;
  const warehouseId = wayBackOf(order, order.driverId, books);
  const backAt = order.mode === 'van' ? endedAt : backOnVanAt(order.driverId, endedAt, books);
  const cameBack = {warehouseId, at: backAt, userId};
  const matter = {kind: 'vanSaleCancelled', amountCents: order.totalCents} as const;
  const cause = {kind: 'orderCancel', documentId: orderId, at: backAt} as const;
  return {
    ...booked,
    deliveries: delivery ? [{...delivery, ...ended, cameBack}] : [],
    notices: order.mode === 'van' ? [noticeAbout('orders', order, matter, actor)] : [],
    stockMoves: movesInto(cameBack.warehouseId, order.lines, cause),
  };
}
