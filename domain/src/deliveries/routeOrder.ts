import {customerIdsOf, type Route} from '../customers/route';

/**
 * Gives each store's place on a trip. The route that serves most of the trip's stores comes first,
 * so a store that is on several is placed among its neighbours. Stores on no route come last.
 */
export function placesOnTrip(
  customerIds: readonly string[],
  routes: readonly Route[],
): (customerId: string) => number {
  const onTrip = new Set(customerIds);
  const stops = routes
    .filter(route => !route.archived)
    .map(route => ({name: route.name, ids: customerIdsOf(route).filter(id => onTrip.has(id))}))
    .filter(({ids}) => ids.length > 0)
    .sort((a, b) => b.ids.length - a.ids.length || a.name.localeCompare(b.name))
    .flatMap(({ids}) => ids);
  const places = new Map([...new Set(stops)].map((id, place) => [id, place]));
  return customerId => places.get(customerId) ?? places.size;
}
