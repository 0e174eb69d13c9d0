import {z} from 'zod';
import {mustBeOwn} from '../accounts/member';
import {mustBeNew, mustFind, type Books, type Changes, type Tables} from '../books';
import {newDated, type Actor, type Dated} from '../documents';
import * as field from '../fields';
import {metresBetween} from '../position';
import {Refused} from '../refusal';
import {mustBeApproved, type Customer} from './customer';

export const checkInPayload = z.object({
  id: field.id,
  customerId: field.id,
  /** Null when the phone had no fix. */
  checkInLat: field.latitude.nullable(),
  checkInLng: field.longitude.nullable(),
});

export const checkOutPayload = z.object({
  id: field.id,
  visitId: field.id,
  note: field.note,
  photoId: field.id.nullable(),
});

type CheckIn = z.infer<typeof checkInPayload>;

export type Visit = Dated &
  CheckIn & {
    userId: string;
    checkInAt: string;
    checkOutAt: string | null;
    note: string;
    photoId: string | null;
  };

export function openVisitOf(visits: Tables['visits'], userId: string): Visit | undefined {
  return Object.values(visits).find(visit => visit.userId === userId && !visit.checkOutAt);
}

/** A record doesn't name its visit, so that a refused check-in never holds up an order. */
export function isPartOfVisit(record: Dated & {customerId: string}, visit: Visit): boolean {
  return (
    record.customerId === visit.customerId &&
    record.createdBy === visit.userId &&
    record.createdAt >= visit.checkInAt &&
    (visit.checkOutAt === null || record.createdAt <= visit.checkOutAt)
  );
}

/** How far from the store the check-in was. Null when either place is unknown. */
export function metresFromStore(
  {checkInLat, checkInLng}: Visit,
  {lat, lng}: Customer,
): number | null {
  if (checkInLat === null || checkInLng === null || lat === null || lng === null) return null;
  return metresBetween({lat: checkInLat, lng: checkInLng}, {lat, lng});
}

export function checkIn(payload: CheckIn, books: Books, actor: Actor): Changes {
  mustBeNew(books, 'visits', payload.id);
  mustBeApproved(books, payload.customerId);
  if (openVisitOf(books.visits, actor.userId)) {
    throw new Refused('Check out of the open visit first.', {code: 'visitOpen'});
  }
  const start = {
    userId: actor.userId,
    checkInAt: actor.at,
    checkOutAt: null,
    note: '',
    photoId: null,
  };
  return {visits: [{...newDated(payload.id, actor), ...payload, ...start}]};
}

export function checkOut(
  {visitId, note, photoId}: z.infer<typeof checkOutPayload>,
  books: Books,
  actor: Actor,
): Changes {
  const visit = mustFind(books, 'visits', visitId);
  mustBeOwn(visit.userId, actor.userId);
  if (visit.checkOutAt) throw new Refused('The visit has ended.', {code: 'visitEnded'});
  // The phone's clock may have been set back since the check-in.
  const checkOutAt = actor.at < visit.checkInAt ? visit.checkInAt : actor.at;
  return {visits: [{...visit, note, photoId, checkOutAt, finishedAt: checkOutAt}]};
}
