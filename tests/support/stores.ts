import {stopsFor} from '@draybook/domain';
import {emptyCompany} from './company';

export const deli = {
  name: 'Bridge Deli',
  contact: '',
  phone: '+1 202 555 0160',
  lat: null,
  lng: null,
  routeId: null,
  creditLimitCents: 50_000,
};

/** A company with approved stores of these names, and nothing else. */
export async function withStores(...names) {
  const company = await emptyCompany();
  const stores = [];
  for (const name of names) {
    const id = await company.rep.send('customer', {...deli, name});
    await company.manager.call('POST', `/approvals/${id}/approve`, {});
    stores.push(id);
  }
  return {...company, stores};
}

/** A route that this person follows every day. */
export function dailyRoute(owner, customerIds, more = {}) {
  return {
    name: 'Old Town',
    ownerId: owner.userId,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    stops: stopsFor(customerIds),
    ...more,
  };
}

export function checkInAt(customerId) {
  return {customerId, checkInLat: 38.9, checkInLng: -77.04};
}
