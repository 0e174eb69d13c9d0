import {z} from 'zod';
import {managers} from '../accounts/member';
import {undecided, type Approvable, type Approval} from '../approvals/decision';
import {mustFind, type Books, type Changes} from '../books';
import type {Actor} from '../documents';
import * as field from '../fields';
import {Refused} from '../refusal';
import {bookOrder} from '../sales/bookOrder';
import {movesBackInto, movesOutOf} from '../stock/moves';
import {mustNotAwaitDecision, wayBackOf, type Delivery} from './delivery';
import {mustLeaveSomeOf, notTakenLines, orderWithLess} from './takenOff';

export const deliveryPhotoPayload = z.object({
  id: field.id,
  deliveryId: field.id,
  photoId: field.id,
  notTaken: notTakenLines.optional(),
});

/**
 * From here on the customer owes for what it took. The rest is on the van. If the order was
 * cancelled meanwhile, its goods never came back.
 */
export function signOff(delivery: Delivery, books: Books, signedAt: string): Changes {
  const {orderId: documentId, driverId, notTaken, cameBack} = delivery;
  const order = mustFind(books, 'orders', documentId);
  const signed = {status: 'signed', driverId, signedAt, finishedAt: signedAt} as const;
  const taken = {...orderWithLess(order, notTaken), ...signed, cancelReason: null};
  const restored = {kind: 'orderRestored', documentId, at: cameBack?.at} as const;
  return {
    ...bookOrder(taken, books, signedAt),
    deliveries: [{...delivery, ...signed, failureReason: null, cameBack: null}],
    stockMoves: [
      ...(cameBack ? movesOutOf(cameBack.warehouseId, order.lines, restored) : []),
      ...movesBackInto(wayBackOf(order, driverId, books), notTaken, {kind: 'notTaken', documentId}),
    ],
  };
}

/** The goods are at the store, so it goes to a manager even if it was cancelled or reassigned. */
export function signOffByPhoto(
  {deliveryId, photoId, notTaken = []}: z.infer<typeof deliveryPhotoPayload>,
  books: Books,
  {userId, at}: Actor,
): Changes {
  const delivery = mustFind(books, 'deliveries', deliveryId);
  if (delivery.driverId !== userId && !delivery.formerDriverIds.includes(userId))
    throw new Refused('Another driver has this delivery.', {code: 'otherDriver'});
  if (delivery.status === 'signed')
    throw new Refused('The order is signed.', {code: 'orderSigned'});
  mustNotAwaitDecision(delivery);
  mustLeaveSomeOf(mustFind(books, 'orders', delivery.orderId), notTaken);

  const photo = {photoId, photoAt: at, photoBy: userId, notTaken, failureReason: null};
  return {
    deliveries: [{...delivery, ...undecided, ...photo, status: 'photo_pending', finishedAt: null}],
  };
}

/** An approved photo signs the delivery as of when it was taken, for the driver who took it. */
function approve(delivery: Delivery, books: Books, {at}: Actor, {photoId}: Approval): Changes {
  if (photoId && photoId !== delivery.photoId)
    throw new Refused('The driver has sent another photo.', {code: 'photoChanged'});
  const driverId = delivery.photoBy ?? delivery.driverId;
  return signOff({...delivery, driverId}, books, delivery.photoAt ?? at);
}

function reject(delivery: Delivery, books: Books, {at}: Actor): Changes {
  const isCancelled = mustFind(books, 'orders', delivery.orderId).status === 'cancelled';
  const asBefore = isCancelled
    ? ({status: 'cancelled', finishedAt: at} as const)
    : ({status: 'assigned'} as const);
  return {deliveries: [{...delivery, ...asBefore}]};
}

export const photoApproval: Approvable<Delivery> = {
  roles: managers,
  isWaiting: delivery => delivery.status === 'photo_pending',
  approve,
  reject,
};
