import {customerIdsOf, type customerCommands} from '@draybook/domain';
import {sql} from 'kysely';
import type {Readers} from '../outbox/Readers';
import {everyRow} from '../sync/conditions';

export const customerReaders: Readers<keyof typeof customerCommands> = {
  async customer({id, routeId, priceListId, customerNumber, archived}, read) {
    const [before] = await Promise.all([
      read.one('customers', id),
      read.one('priceLists', priceListId),
      customerNumber &&
        read.where('customers', sql`lower(customer_number) = lower(${customerNumber})`),
      archived && read.where('routes', everyRow),
    ]);
    await read.many('routes', [routeId, before?.routeId]);
  },
  async route({id, ownerId, stops, archived}, read) {
    const before = await read.one('routes', id);
    // A store that is taken off this route falls back on another one that it is on.
    if (stops || archived) await read.where('routes', everyRow);
    await read.one('members', ownerId);
    await read.many(
      'customers',
      customerIdsOf({stops: [...(stops ?? []), ...(before?.stops ?? [])]}),
    );
  },
  visit: ({id, customerId}, read, {userId}) =>
    Promise.all([
      read.one('customers', customerId),
      read.one('visits', id),
      read.where('visits', sql`user_id = ${userId} and check_out_at is null`),
    ]),
  visitCheckOut: ({visitId}, read) => read.one('visits', visitId),
};
