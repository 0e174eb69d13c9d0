import {z} from 'zod';
import {mustBeOwn} from '../accounts/member';
import {mustBeNew, mustFind, type Books, type Changes, type Tables} from '../books';
import {addDays, dayOf, firstHourOf} from '../days';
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

/** A late call at a bar may run past midnight for this long from its check-in. */
const LATE_CALL_MS = 3 * 3_600_000;

/** A visit belongs to its day. One that is still open after that was forgotten. */
export function hasLapsed({checkInAt}: Visit, at: string, timeZone: string): boolean {
  return (
    Date.parse(at) - Date.parse(checkInAt) >= LATE_CALL_MS &&
    dayOf(at, timeZone) > dayOf(checkInAt, timeZone)
  );
}

function lapseOf({checkInAt}: Visit, timeZone: string): number {
  const nextDay = firstHourOf(addDays(dayOf(checkInAt, timeZone), 1), timeZone);
  return Math.max(Date.parse(nextDay), Date.parse(checkInAt) + LATE_CALL_MS);
}

function ended(visit: Visit, {at, timeZone}: Actor): Visit {
  // The phone's clock may have been set back since the check-in.
  const now = Math.max(Date.parse(at), Date.parse(visit.checkInAt));
  const end = hasLapsed(visit, at, timeZone) ? Math.min(now, lapseOf(visit, timeZone)) : now;
  const checkOutAt = new Date(end).toISOString();
  return {...visit, checkOutAt, finishedAt: checkOutAt};
}

/** A record doesn't name its visit, so that a refused check-in never holds up an order. */
export function isPartOfVisit(
  record: Dated & {customerId: string},
  visit: Visit,
  timeZone: string,
): boolean {
  return (
    record.customerId === visit.customerId &&
    record.createdBy === visit.userId &&
    record.createdAt >= visit.checkInAt &&
    (visit.checkOutAt === null || record.createdAt <= visit.checkOutAt) &&
    !hasLapsed(visit, record.createdAt, timeZone)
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
  const open = openVisitOf(books.visits, actor.userId);
  if (open && !hasLapsed(open, actor.at, actor.timeZone)) {
    throw new Refused('Check out of the open visit first.', {code: 'visitOpen'});
  }
  const start = {
    userId: actor.userId,
    checkInAt: actor.at,
    checkOutAt: null,
    note: '',
    photoId: null,
  };
  const forgotten = open ? [ended(open, actor)] : [];
  return {visits: [...forgotten, {...newDated(payload.id, actor), ...payload, ...start}]};
}

export function checkOut(
  {visitId, note, photoId}: z.infer<typeof checkOutPayload>,
  books: Books,
  actor: Actor,
): Changes {
  const visit = mustFind(books, 'visits', visitId);
  mustBeOwn(visit.userId, actor.userId);
  if (visit.checkOutAt) throw new Refused('The visit has ended.', {code: 'visitEnded'});
  return {visits: [{...ended(visit, actor), note, photoId}]};
}
