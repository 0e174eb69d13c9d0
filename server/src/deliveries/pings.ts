import {
  addMs,
  DAY_MS,
  fieldRoles,
  metresBetween,
  mustFind,
  mustHaveRole,
  pings,
  type Accepted,
  type LastSeen,
  type PingSubmission,
} from '@draybook/domain';
import type {Caller} from '../accounts/caller';
import {BookReader} from '../outbox/BookReader';
import {happenedAt} from '../outbox/happenedAt';
import type {Services} from '../services';

/** No phone pulls pings, so they don't take the company's turn. */
export async function savePing(
  {db, clock}: Services,
  {orgId, userId, role}: Caller,
  submission: PingSubmission,
): Promise<Accepted> {
  mustHaveRole(role, fieldRoles);
  await db
    .insertInto('locationPings')
    .values({orgId, userId, ...submission.payload, at: happenedAt(submission, clock())})
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return {id: submission.id, number: null};
}

/** The driver's last ping between the dispatch and the handing over. */
export async function lastSeenOn(
  {db, clock}: Services,
  orgId: string,
  deliveryId: string,
): Promise<LastSeen> {
  const read = new BookReader(db, orgId);
  await read.one('customers', (await read.one('deliveries', deliveryId))?.customerId);
  const delivery = mustFind(read.books, 'deliveries', deliveryId);
  const {lat, lng} = mustFind(read.books, 'customers', delivery.customerId);
  const endedAt = delivery.status === 'photo_pending' ? delivery.photoAt : delivery.finishedAt;

  const ping = await db
    .selectFrom('locationPings')
    .select(['at', 'lat', 'lng'])
    .where(eb => eb.and({orgId, userId: delivery.driverId}))
    .where(eb => eb.between('at', delivery.createdAt, endedAt ?? clock().toISOString()))
    .orderBy('at', 'desc')
    .limit(1)
    .executeTakeFirst();
  return {
    at: ping?.at ?? null,
    position: ping ? {lat: ping.lat, lng: ping.lng} : null,
    metresFromStore: ping && lat !== null && lng !== null ? metresBetween(ping, {lat, lng}) : null,
  };
}

export async function deleteOldPings({db, clock}: Services): Promise<void> {
  await db
    .deleteFrom('locationPings')
    .where('at', '<', addMs(clock(), -pings.keptDays * DAY_MS))
    .execute();
}
