import {z} from 'zod';
import {managers} from '../accounts/member';
import {undecided, type Approvable} from '../approvals/decision';
import {mustFind, type Books, type Changes} from '../books';
import type {Actor} from '../documents';
import * as field from '../fields';
import {bookOrder} from '../sales/bookOrder';
import {mustBeOwnOpenDelivery, type Delivery} from './delivery';

export const deliveryPhotoPayload = z.object({
  id: field.id,
  deliveryId: field.id,
  photoId: field.id,
});

/** From here on the customer owes the order's money and its packaging. */
export function signOff(delivery: Delivery, books: Books, signedAt: string): Changes {
  const order = mustFind(books, 'orders', delivery.orderId);
  const signed = {status: 'signed', signedAt, finishedAt: signedAt} as const;
  return {
    ...bookOrder({...order, ...signed}, books, signedAt),
    deliveries: [{...delivery, ...signed, failureReason: null}],
  };
}

export function signOffByPhoto(
  {deliveryId, photoId}: z.infer<typeof deliveryPhotoPayload>,
  books: Books,
  actor: Actor,
): Changes {
  const delivery = mustBeOwnOpenDelivery(books, deliveryId, actor.userId);
  const photo = {photoId, photoAt: actor.at, failureReason: null};
  return {deliveries: [{...delivery, ...undecided, ...photo, status: 'photo_pending'}]};
}

/** An approved photo signs the delivery as of when it was taken. */
export const photoApproval: Approvable<Delivery> = {
  roles: managers,
  isWaiting: delivery => delivery.status === 'photo_pending',
  approve: (delivery, books, {at}) => signOff(delivery, books, delivery.photoAt ?? at),
  reject: delivery => ({deliveries: [{...delivery, status: 'assigned'}]}),
};
