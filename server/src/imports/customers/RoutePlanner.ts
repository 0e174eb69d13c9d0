import {
  customerIdsOf,
  limits,
  nameKey,
  stopsFor,
  type Customer,
  type Route,
} from '@draybook/domain';
import {randomUUID} from 'node:crypto';
import {readName} from '../cells/plainCells';
import type {Line} from '../Line';
import {NamedRows} from '../NamedRows';

const MONDAY = 1;

/** Puts stores on the routes that their rows name, in the order of the rows. */
export class RoutePlanner {
  private readonly routes: NamedRows<Route>;
  private readonly stops = new Map<string, Set<string>>();
  private readonly changedIds = new Set<string>();

  constructor(
    private readonly known: Record<string, Route>,
    private readonly managerId: string,
  ) {
    this.routes = new NamedRows(known, nameKey);
    for (const route of Object.values(known))
      this.stops.set(route.id, new Set(customerIdsOf(route)));
  }

  /** Returns the store's `routeId` from now on. An archived store is on no route. */
  place({id, routeId, archived}: Customer, line: Line): string | null {
    if (archived) {
      for (const each of this.stops.keys()) this.takeOff(each, id);
      return null;
    }
    const route = this.routeOf(line);
    if (!route || route.id === routeId) return routeId;
    const stops = this.stops.get(route.id) ?? new Set();
    if (stops.size >= limits.lines) return line.warn('route', {reason: 'routeFull'}) ?? routeId;
    if (routeId) this.takeOff(routeId, id);
    this.stops.set(route.id, stops.add(id));
    this.changedIds.add(route.id);
    return route.id;
  }

  changedRoutes(): Route[] {
    return [...Object.values(this.known), ...this.routes.added]
      .filter(route => this.changedIds.has(route.id))
      .map(route => ({...route, stops: stopsFor([...(this.stops.get(route.id) ?? [])])}));
  }

  private takeOff(routeId: string, customerId: string): void {
    if (this.stops.get(routeId)?.delete(customerId)) this.changedIds.add(routeId);
  }

  /** A new route needs a person and a day, so it starts as the manager's own, on Mondays. */
  private routeOf(line: Line): Route | undefined {
    const name = line.optional('route', readName);
    if (!name || !nameKey(name)) return undefined;
    const route = this.routes.find(name);
    if (route?.archived) return line.warn('route', {reason: 'isArchived', holder: route.name});
    if (route) return route;
    line.warn('route', {reason: 'newRoute'});
    return this.routes.add({
      id: randomUUID(),
      name,
      ownerId: this.managerId,
      weekdays: [MONDAY],
      stops: [],
      archived: false,
    });
  }
}
