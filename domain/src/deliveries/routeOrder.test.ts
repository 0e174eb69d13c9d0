import {expect, test} from 'vitest';
import {stopsFor} from '../customers/route';
import {placesOnTrip} from './routeOrder';

const route = (name, stores, archived = false) => ({name, stops: stopsFor(stores), archived});

function inOrder(stores, routes) {
  const placeOf = placesOnTrip(stores, routes);
  return stores.toSorted((a, b) => placeOf(a) - placeOf(b));
}

test('stores follow their route, and those on none come last', () => {
  const routes = [route('Old Town', ['deli', 'bar'])];

  expect(inOrder(['kiosk', 'bar', 'deli'], routes)).toEqual(['deli', 'bar', 'kiosk']);
});

test('a store on two routes takes its place on the one that the trip follows', () => {
  const routes = [route('Harbour', ['bar', 'hotel']), route('Old Town', ['deli', 'bar', 'kiosk'])];

  expect(inOrder(['bar', 'kiosk', 'deli'], routes)).toEqual(['deli', 'bar', 'kiosk']);
});

test('an archived route orders nothing', () => {
  expect(inOrder(['bar', 'deli'], [route('Old Town', ['deli', 'bar'], true)])).toEqual([
    'bar',
    'deli',
  ]);
});
