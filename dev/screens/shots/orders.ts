import type {Order} from '@draybook/domain';
import {Client} from '../../client';
import {fetchTokens} from '../../preview/devApi';
import {addLines, fillCases} from '../lines';
import {rowNamed} from '../rowNamed';
import type {Phone, Shot} from '../Shot';

async function startOrder(phone: Phone, store: string, goods: string[] = []): Promise<void> {
  await phone.go('OrderForm', {customerId: (await rowNamed(phone, 'customers', store)).id});
  if (goods.length > 0) await addLines(phone, goods);
}

async function openOrder(phone: Phone, isWanted: (order: Order) => boolean): Promise<void> {
  await phone.go('Order', {id: (await phone.rows('orders')).findLast(isWanted)?.id});
}

const [lager, gin] = ['Harbour Lager 330 ml', 'Kestrel Dry Gin 700 ml'];

const asRep: Record<string, Shot['open']> = {
  async list(phone) {
    await startOrder(phone, 'Ferry Inn', [lager]);
    await phone.tap(phone.t('kit.back'));
    await phone.go('Orders');
  },
  buyer: phone => phone.go('OrderForm'),
  'form-empty': phone => startOrder(phone, 'Corner Pantry'),
  async 'form-blocked'(phone) {
    await startOrder(phone, 'Mill Street Liquor', [gin, lager]);
    await fillCases(phone, gin, '2');
  },
  async 'saved-offline'(phone) {
    await startOrder(phone, 'Ferry Inn', [lager]);
    await phone.offline();
    await phone.tap(phone.t('orders.submit'));
  },
  signed: phone => openOrder(phone, order => order.status === 'signed'),
  async cancel(phone) {
    await openOrder(phone, order => order.status === 'submitted');
    await phone.tap(phone.t('shell.moreActions'));
    await phone.tap(phone.t('orders.cancel'));
  },
};

/** The manager cuts the store's limit while the next sale is on its way. */
async function refuseForCredit(phone: Phone, name: string): Promise<void> {
  const manager = new Client(phone.serverUrl, await fetchTokens(phone.serverUrl, 'manager'));
  const store = await rowNamed(phone, 'customers', name);
  await phone.page.route('**/outbox', async route => {
    await manager.send('customer', {...store, creditLimitCents: 1_000});
    await route.continue();
  });
}

const asDriver: Record<string, Shot['open']> = {
  async 'van-form'(phone) {
    await startOrder(phone, 'Campsite Store', [lager]);
    await phone.tap(phone.t('orders.paidNow'));
  },
  'van-sale': phone => openOrder(phone, order => order.mode === 'van'),
  async 'van-refused'(phone) {
    await startOrder(phone, 'Ferry Inn', [lager]);
    await refuseForCredit(phone, 'Ferry Inn');
    await phone.tap(phone.t('orders.sell'));
  },
};

export const shots: Shot[] = [
  ...Object.entries(asRep).map(([name, open]): Shot => ({name, role: 'rep', open})),
  ...Object.entries(asDriver).map(([name, open]): Shot => ({name, role: 'driver', open})),
  {name: 'list-empty', role: 'newcomer', open: phone => phone.go('Orders')},
  {name: 'no-warehouse', role: 'newcomer', open: phone => phone.go('OrderForm')},
];
