import {z} from 'zod';
import {fieldRoles, type Member} from '../accounts/member';
import {mustFind, type Books, type Changes} from '../books';
import type {Actor} from '../documents';
import {changedFields, mustBeWhole, withChangesMade, type Editable} from '../edits';
import * as field from '../fields';
import {limits} from '../limits';
import {Refused} from '../refusal';

/** 1 is Monday and 7 is Sunday. */
const weekdays = z.array(field.wholeNumber(1, 7)).min(1, 'required').max(7);

const routeFields = z.object({
  id: field.id,
  name: field.name,
  ownerId: field.id,
  weekdays,
  stops: z
    .array(z.object({customerId: field.id, order: field.qty}))
    .max(limits.lines, 'tooManyLines'),
  archived: z.boolean().optional(),
});

/** A list replaces the stored one, unless it comes with what was shown when the editing began. */
export const routePayload = routeFields.partial().extend({
  id: field.id,
  weekdaysShown: weekdays.optional(),
  customerIdsShown: z.array(field.id).max(limits.lines).optional(),
});

type RouteFields = z.infer<typeof routeFields>;

export type RoutePayload = z.infer<typeof routePayload>;
export type Route = Required<RouteFields>;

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

export function mayTakeStopsOff(
  route: Route,
  {userId, role}: Pick<Actor, 'userId' | 'role'>,
): boolean {
  return role === 'manager' || route.ownerId === userId;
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

/** Every route that stops at a customer, without that stop. */
export function routesWithout(books: Books, customerId: string): Route[] {
  return Object.values(books.routes)
    .filter(route => stopsAt(route, customerId))
    .flatMap(route => routesAfterMove(books, customerId, route.id, null));
}

function otherRouteOf(books: Books, customerId: string, leftId: string): string | null {
  const others = Object.values(books.routes).filter(
    route => route.id !== leftId && !route.archived,
  );
  return others.find(route => stopsAt(route, customerId))?.id ?? null;
}

function withEdit<Before extends Pick<Route, 'weekdays' | 'stops'>>(
  before: Before,
  {weekdaysShown, customerIdsShown, ...changed}: RoutePayload,
): Before {
  const after = {...before, ...changed};
  const days =
    weekdaysShown && changed.weekdays
      ? withChangesMade(before.weekdays, weekdaysShown, changed.weekdays)
      : after.weekdays;
  const customerIds =
    customerIdsShown && changed.stops
      ? withChangesMade(customerIdsOf(before), customerIdsShown, customerIdsOf(after))
      : customerIdsOf(after);
  return {...after, weekdays: [...new Set(days)].sort(), stops: stopsFor(customerIds)};
}

export const editableRoute: Editable<'routes', RouteFields, RoutePayload> = {
  table: 'routes',
  fields: routeFields,
  fieldsOf: withEdit,
  editOf: (shown, {weekdays, stops, ...typed}) => ({
    ...changedFields(shown, typed),
    id: shown.id,
    weekdays,
    weekdaysShown: shown.weekdays,
    stops,
    customerIdsShown: customerIdsOf(shown),
  }),
};

/**
 * A customer can be on several routes. Their `routeId` names one, until they are taken off it or it
 * is archived. An archived route keeps its stops for the day that it is restored.
 */
export function saveRoute(payload: RoutePayload, books: Books): Changes {
  const before = books.routes[payload.id] ?? {weekdays: [], stops: []};
  const route = {archived: false, ...mustBeWhole(routeFields, withEdit(before, payload))};
  if (payload.ownerId && !canOwnRoute(mustFind(books, 'members', payload.ownerId))) {
    throw new Refused('A route needs an active rep, driver or manager.', {code: 'notInTheField'});
  }
  const stopIds = customerIdsOf(route).filter(id => !mustFind(books, 'customers', id).archived);
  const servedIds = new Set(route.archived ? [] : stopIds);
  const joining = [...servedIds]
    .map(id => mustFind(books, 'customers', id))
    .filter(customer => !customer.routeId);
  const leaving = customerIdsOf(before)
    .filter(id => !servedIds.has(id))
    .map(id => mustFind(books, 'customers', id))
    .filter(customer => customer.routeId === payload.id);
  return {
    routes: [{...route, stops: stopsFor(stopIds)}],
    customers: [
      ...joining.map(customer => ({...customer, routeId: payload.id})),
      ...leaving.map(customer => ({
        ...customer,
        routeId: otherRouteOf(books, customer.id, payload.id),
      })),
    ],
  };
}
