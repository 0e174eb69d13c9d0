import {newestFirst} from '@draybook/domain';
import {rowNamed} from '../rowNamed';
import type {Phone, Shot} from '../Shot';

async function openStore(phone: Phone, name: string): Promise<void> {
  await phone.go('Customer', {id: (await rowNamed(phone, 'customers', name)).id});
}

async function openLastVisit(phone: Phone): Promise<void> {
  const [last] = (await phone.rows('visits')).sort(newestFirst);
  await phone.go('Visit', {id: last?.id});
}

function getFix(phone: Phone): Promise<void> {
  return phone.page.evaluate(() => window.standIns.location.set({lat: 38.9082, lng: -77.0403}));
}

/** Without signal, so that the next shot finds no visit open. */
async function checkInAtNextStop(phone: Phone): Promise<void> {
  await phone.offline();
  await phone.go('Route');
  await phone.tap(phone.t('customers.startVisit'));
}

const asRep: Record<string, Shot['open']> = {
  route: phone => phone.go('Route'),
  customers: phone => phone.go('Customers'),
  customer: phone => openStore(phone, 'Mill Street Liquor'),
  'customer-on-list': phone => openStore(phone, 'The Anchor Bar'),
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
  async 'customer-duplicate'(phone) {
    await phone.go('CustomerForm');
    await phone.fill(phone.t('customers.storeName'), 'The corner pantry');
  },
  'customer-edit': async phone =>
    phone.go('CustomerForm', {initial: await rowNamed(phone, 'customers', 'Corner Pantry')}),
  'visit-ended': openLastVisit,
  async 'visit-locating'(phone) {
    await phone.page.evaluate(() => {
      Object.defineProperty(window.standIns.location, 'fix', {value: new Promise(() => {})});
    });
    await checkInAtNextStop(phone);
  },
  async 'visit-notes'(phone) {
    await getFix(phone);
    await checkInAtNextStop(phone);
    await phone.tap(phone.t('photos.photo'));
    await phone.tap(phone.t('photos.take'));
    await phone.fill(phone.t('customers.notes'), 'Moving the beer fridge next to the till.');
  },
  async 'visit-unlocated'(phone) {
    await phone.deny('location');
    await checkInAtNextStop(phone);
  },
  async 'route-visiting'(phone) {
    await getFix(phone);
    await checkInAtNextStop(phone);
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
  async 'route-stops'(phone) {
    await phone.go('RouteForm');
    await phone.tap(phone.t('customers.addStops'));
    await phone.tap('Corner Pantry');
  },
  async 'customer-rejected'(phone) {
    await openStore(phone, 'Bridge Deli');
    await phone.tap(phone.t('approvals.decide'));
    await phone.tap(phone.t('approvals.reject'));
    await phone.fill(phone.t('kit.reason'), 'Nobody answers at this number.');
    await phone.tap(phone.t('approvals.reject'));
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
