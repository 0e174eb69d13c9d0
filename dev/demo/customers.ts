import type {Demo} from './Demo';
import {seedPriceLists} from './priceLists';

/** Between them, the routes cover every day of the week. */
export const routes = [
  {
    name: 'Old Town',
    weekdays: [1, 4, 7],
    stores: [
      'Corner Pantry',
      'The Anchor Bar',
      'Mill Street Liquor',
      'Station Kiosk',
      'The Copper Kettle',
    ],
  },
  {
    name: 'Riverside',
    weekdays: [2, 5],
    stores: ['Ferry Inn', 'Quayside Wines', 'The Boathouse', 'Lock Lane Market', 'Willow Café'],
  },
  {
    name: 'North Hill',
    weekdays: [3, 6],
    stores: [
      'Hilltop Grocery',
      'The Old Forge',
      'Park Tennis Club',
      'Summit Bottle Shop',
      'Orchard Hotel',
    ],
  },
];

/** They have no credit, and buy from the van for cash. */
export const cashStores = ['Beach Hut Snacks', 'Crossroads Fuel Shop', 'Campsite Store'];

export function proposeStore(
  demo: Demo,
  name: string,
  index: number,
  route?: string,
): Promise<string> {
  return demo.staff[route ? 'rep' : 'driver'].send('customer', {
    name,
    contact: index % 2 === 0 ? 'The owner' : 'The duty manager',
    phone: `+1 202 555 01${42 + index}`,
    customerNumber: String(1001 + index),
    address: `${3 + index * 7} ${route ?? 'Coast'} Road`,
    driverNote: index % 2 === 0 ? 'Back door, before 11' : '',
    lat: 38.9 + (index % 5) * 0.004,
    lng: -77.04 + Math.floor(index / 5) * 0.012,
    routeId: route ? demo.idOf(route) : null,
    creditLimitCents: route ? 400_000 + (index % 3) * 100_000 : 0,
  });
}

export async function seedCustomers(demo: Demo): Promise<void> {
  const {manager, rep} = demo.staff;
  demo.goBack(45, 9);
  for (const {name, weekdays} of routes) {
    demo.remember(
      name,
      await manager.send('route', {name, weekdays, ownerId: rep.userId, stops: []}),
    );
  }

  const stores = [
    ...routes.flatMap(route => route.stores.map(name => ({name, route: route.name}))),
    ...cashStores.map(name => ({name, route: undefined})),
  ];
  for (const [index, {name, route}] of stores.entries()) {
    demo.remember(name, await proposeStore(demo, name, index, route));
    await demo.approve(demo.idOf(name));
  }
  await seedPriceLists(demo);
}
