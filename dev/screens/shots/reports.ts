import {addDays, dayOf} from '@draybook/domain';
import {demoPerson} from '../../demo/people';
import type {Phone, Shot} from '../Shot';

/** The demo company keeps the time zone of the machine that it runs on. */
function daysAgo(days: number): string {
  return addDays(dayOf(new Date(), Intl.DateTimeFormat().resolvedOptions().timeZone), -days);
}

function lastDays(days: number): object {
  return {period: {from: daysAgo(days - 1), to: daysAgo(0)}};
}

async function openFlaggedVan(phone: Phone): Promise<void> {
  await phone.go('VansReport');
  await phone.tap(phone.t('reports.vans.missing', {count: 6}));
}

const everyReport: Record<string, Shot['open']> = {
  overview: phone => phone.go('Reports'),
  sales: phone => phone.go('SalesReport'),
  receivables: phone => phone.go('ReceivablesReport'),
  ious: phone => phone.go('ReceivablesReport', {view: 'ious'}),
  collections: phone => phone.go('ReceivablesReport', {view: 'collections'}),
  packaging: phone => phone.go('PackagingReport'),
  vans: phone => phone.go('VansReport'),
  arrivals: phone => phone.go('ArrivalsReport'),
};

const details: Record<string, Shot['open']> = {
  async period(phone) {
    await phone.go('Reports');
    await phone.tap(phone.t('reports.period.pick'));
  },
  async offline(phone) {
    await phone.go('Reports');
    await phone.offline();
    await phone.tap(phone.t('reports.period.today'));
  },
  async 'never-loaded'(phone) {
    await phone.offline();
    await phone.go('PackagingReport');
  },
  async 'sales-by-product'(phone) {
    await phone.go('SalesReport', lastDays(30));
    await phone.tap(phone.t('reports.sales.by.product'));
  },
  async 'sales-by-customer'(phone) {
    await phone.go('SalesReport', {period: 'today'});
    await phone.tap(phone.t('reports.sales.by.customer'));
  },
  'sales-of-a-year': phone => phone.go('SalesReport', lastDays(366)),
  'sales-of-a-day': phone => phone.go('SalesOfDay', {day: daysAgo(1)}),
  async 'collected-by'(phone) {
    await phone.go('ReceivablesReport', {view: 'collections'});
    await phone.tap(demoPerson('rep').name);
  },
  'van-day': openFlaggedVan,
  async 'van-moves'(phone) {
    await openFlaggedVan(phone);
    await phone.tap('Harbour Lager 330 ml');
  },
  async 'van-still-out'(phone) {
    await phone.go('VansReport', {period: 'today'});
    await phone.tap('Van 1');
  },
};

export const shots: Shot[] = [
  ...Object.entries({...everyReport, ...details}).map(([name, open]): Shot => ({
    name,
    role: 'manager',
    open,
  })),
  ...Object.entries(everyReport).map(([name, open]): Shot => ({
    name: `${name}-empty`,
    role: 'newcomer',
    open,
  })),
];
