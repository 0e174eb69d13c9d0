import {z} from 'zod';
import {fieldRoles, type Member} from '../accounts/member';
import {mustFind, type Books, type Changes} from '../books';
import * as field from '../fields';
import {limits} from '../limits';
import {Refused} from '../refusal';

export const routePayload = z.object({
  id: field.id,
  name: field.name,
  ownerId: field.id,
  /** 1 is Monday and 7 is Sunday. */
  weekdays: z.array(field.wholeNumber(1, 7)).min(1, 'required').max(7),
  stops: z
    .array(z.object({customerId: field.id, order: field.qty}))
    .max(limits.lines, 'tooManyLines'),
  /** The route's customers when the editing began. Left out, `stops` replaces whatever is there. */
  customerIdsShown: z.array(field.id).max(limits.lines).optional(),
});

export type RoutePayload = z.infer<typeof routePayload>;
export type Route = Omit<RoutePayload, 'customerIdsShown'>;

export function weekdayOf(day: string): number {
  return new Date(day).getUTCDay() || 7;
}

/** A route's customers, in the order of their stops. */
export function customerIdsOf({stops}: Pick<Route, 'stops'>): string[] {
  return [...stops].sort((a, b) => a.order - b.order).map(stop => stop.customerId);
}

export function stopsFor(customerIds: string[]): Route['stops'] {
  return [...new Set(customerIds)].map((customerId, index) => ({customerId, order: index + 1}));
}

export function stopsAt(route: Route, customerId: string): boolean {
  return route.stops.some(stop => stop.customerId === customerId);
}

export function canOwnRoute({active, role}: Member): boolean {
  return active && fieldRoles.includes(role);
}

/** Takes a customer off one route, and makes them the last stop of another. */
export function routesAfterMove(
  books: Books,
  customerId: string,
  fromId: string | null,
  toId: string | null,
): Route[] {
  if (fromId === toId) return [];
  return [fromId, toId]
    .filter(id => id !== null)
    .map(id => {
      const route = mustFind(books, 'routes', id);
      const before = customerIdsOf(route);
      const after =
        id === toId ? [...before, customerId] : before.filter(each => each !== customerId);
      return {...route, stops: stopsFor(after)};
    });
}

function otherRouteOf(books: Books, customerId: string, leftId: string): string | null {
  const others = Object.values(books.routes).filter(route => route.id !== leftId);
  return others.find(route => stopsAt(route, customerId))?.id ?? null;
}

/** The edited stops, with the stores that others have put on or taken off since they were shown. */
function withChangesSince(shown: string[], stored: string[], edited: string[]): string[] {
  const added = stored.filter(id => !shown.includes(id));
  const removed = shown.filter(id => !stored.includes(id));
  return [...edited.filter(id => !removed.includes(id)), ...added];
}

/** A customer can be on several routes. Their `routeId` names one, until they are taken off it. */
export function saveRoute({customerIdsShown, ...payload}: RoutePayload, books: Books): Changes {
  if (!canOwnRoute(mustFind(books, 'members', payload.ownerId))) {
    throw new Refused('A route needs an active rep, driver or manager.', {code: 'notInTheField'});
  }
  const storedIds = customerIdsOf(books.routes[payload.id] ?? {stops: []});
  const stopIds = new Set(
    withChangesSince(customerIdsShown ?? storedIds, storedIds, customerIdsOf(payload)),
  );
  const joining = [...stopIds]
    .map(id => mustFind(books, 'customers', id))
    .filter(customer => !customer.routeId);
  const leaving = storedIds
    .filter(id => !stopIds.has(id))
    .map(id => mustFind(books, 'customers', id))
    .filter(customer => customer.routeId === payload.id);
  return {
    routes: [
      {...payload, weekdays: [...new Set(payload.weekdays)].sort(), stops: stopsFor([...stopIds])},
    ],
    customers: [
      ...joining.map(customer => ({...customer, routeId: payload.id})),
      ...leaving.map(customer => ({
        ...customer,
        routeId: otherRouteOf(books, customer.id, payload.id),
      })),
    ],
  };
}
