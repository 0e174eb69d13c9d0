import {z} from 'zod';
import {mustBeOwn, warehouseRoles} from '../accounts/member';
import {mustFind, type Books, type Changes} from '../books';
import {mustNotAwaitDecision} from '../deliveries/delivery';
import type {Actor} from '../documents';
import * as field from '../fields';
import {movesInto} from '../stock/moves';
import {bookOrder} from './bookOrder';
import {mustBeUnderWay} from './order';

export const orderCancelPayload = z.object({id: field.id, orderId: field.id, reason: field.reason});

/** The goods go back to where they came from, and money paid ahead covers other invoices. */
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

  const ended = {status: 'cancelled', finishedAt: actor.at} as const;
  return {
    ...bookOrder({...order, ...ended, cancelReason: reason}, books, actor.at),
    deliveries: delivery ? [{...delivery, ...ended}] : [],
    stockMoves: movesInto(order.warehouseId, order.lines, {
      kind: 'orderCancel',
      documentId: orderId,
    }),
  };
}
