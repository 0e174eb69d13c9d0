import {newestFirst, type Customer, type Visit} from '@draybook/domain';
import type {Phone, Shot} from '../Shot';

async function storeNamed(phone: Phone, name: string): Promise<Customer> {
  return (await phone.rows<Customer>('customers')).find(customer => customer.name === name)!;
}

async function openStore(phone: Phone, name: string): Promise<void> {
  await phone.go('Customer', {id: (await storeNamed(phone, name)).id});
}

async function openLastVisit(phone: Phone): Promise<void> {
  const [last] = (await phone.rows<Visit>('visits')).sort(newestFirst);
  await phone.go('Visit', {id: last?.id});
}

function getFix(phone: Phone): Promise<void> {
  return phone.page.evaluate(() => window.standIns.location.set({lat: 38.9082, lng: -77.0403}));
}

const asRep: Record<string, Shot['open']> = {
  route: phone => phone.go('Route'),
  customers: phone => phone.go('Customers'),
  customer: phone => openStore(phone, 'Mill Street Liquor'),
  'customer-overdue': phone => openStore(phone, 'Orchard Hotel'),
  async 'customer-history'(phone) {
    await openStore(phone, 'Corner Pantry');
    await phone.tap(phone.t('customers.records.visits.tab'));
    await phone.page.mouse.wheel(0, 200);
  },
  'customer-pending': phone => openStore(phone, 'Bridge Deli'),
  async 'customer-new'(phone) {
    await getFix(phone);
    await phone.go('CustomerForm');
    await phone.tap(phone.t('customers.capture'));
  },
  'customer-edit': async phone =>
    phone.go('CustomerForm', {initial: await storeNamed(phone, 'Corner Pantry')}),
  'visit-ended': openLastVisit,
  async 'visit-unlocated'(phone) {
    await phone.offline();
    await phone.deny('location');
    await phone.go('Route');
    await phone.tap(phone.t('customers.startVisit'));
  },
  async 'route-visiting'(phone) {
    await phone.offline();
    await getFix(phone);
    await phone.go('Route');
    await phone.tap(phone.t('customers.startVisit'));
    await phone.tap(phone.t('kit.back'));
  },
};

const asManager: Record<string, Shot['open']> = {
  visits: phone => phone.go('Visits'),
  routes: phone => phone.go('Routes'),
  async 'route-form'(phone) {
    await phone.go('Routes');
    await phone.tap('Old Town');
  },
};

const asNewcomer: Record<string, Shot['open']> = {
  'customers-empty': phone => phone.go('Customers'),
  'route-empty': phone => phone.go('Route'),
  'routes-empty': phone => phone.go('Routes'),
  'route-form-empty': phone => phone.go('RouteForm'),
  'visits-empty': phone => phone.go('Visits'),
};

function shotsAs(role: Shot['role'], steps: Record<string, Shot['open']>): Shot[] {
  return Object.entries(steps).map(([name, open]) => ({name, role, open}));
}

export const shots: Shot[] = [
  ...shotsAs('rep', asRep),
  ...shotsAs('manager', asManager),
  ...shotsAs('newcomer', asNewcomer),
];
