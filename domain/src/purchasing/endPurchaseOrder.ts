import {z} from 'zod';
import {mustFind, type Books, type Changes} from '../books';
import type {Actor} from '../documents';
import * as field from '../fields';
import {Refused} from '../refusal';
import {keepingPastTerms} from './pastTerms';
import {mustNotBeEnded, reopened, restated} from './purchaseOrder';

export const purchaseOrderStepPayload = z.object({id: field.id, purchaseOrderId: field.id});

type Step = z.infer<typeof purchaseOrderStepPayload>;

export function cancelPurchaseOrder(payload: Step, books: Books, actor: Actor): Changes {
  const order = mustFind(books, 'purchaseOrders', payload.purchaseOrderId);
  mustNotBeEnded(order);
  if (order.status !== 'open') {
    throw new Refused('Goods have arrived, so the order can only be closed.', {
      code: 'purchaseOrderStarted',
    });
  }
  const cancelled = {...keepingPastTerms(order, actor), cancelledAt: actor.at};
  return {purchaseOrders: [restated(cancelled, actor.at)]};
}

/** The supplier will send no more. What was ordered stays on record. */
export function closePurchaseOrder(payload: Step, books: Books, actor: Actor): Changes {
  const order = mustFind(books, 'purchaseOrders', payload.purchaseOrderId);
  mustNotBeEnded(order);
  if (order.status === 'received') {
    throw new Refused('Everything has arrived.', {code: 'nothingDue'});
  }
  return {purchaseOrders: [restated({...order, closedAt: actor.at}, actor.at)]};
}

export function reopenPurchaseOrder(payload: Step, books: Books, actor: Actor): Changes {
  const order = mustFind(books, 'purchaseOrders', payload.purchaseOrderId);
  return {purchaseOrders: [restated(reopened(keepingPastTerms(order, actor)), actor.at)]};
}
