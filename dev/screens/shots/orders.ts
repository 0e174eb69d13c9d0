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

/** The store's limit is cut while an order is on its way. It is back by the phone's next sync. */
async function getRefused(phone: Phone): Promise<void> {
  const manager = new Client(phone.serverUrl, await fetchTokens(phone.serverUrl, 'manager'));
  const store = await rowNamed(phone, 'customers', 'Ferry Inn');
  await startOrder(phone, store.name, [lager]);
  await phone.page.route('**/outbox', async route => {
    await manager.send('customer', {...store, creditLimitCents: 1_000});
    await route.continue();
  });
  await phone.tap(phone.t('orders.submit'));
  await phone.tap(phone.t('kit.back'));
  await manager.send('customer', store);
}

/** What the phone notes on an item that a restored server no longer knows. */
async function markOutboxLost({page}: Phone): Promise<void> {
  await page.evaluate(async () => {
    const {storage} = window.device;
    const key = (await storage.getAllKeys()).find(each => each.includes('/outbox/'))!;
    const item = JSON.parse((await storage.getItem(key))!);
    await storage.setItem(key, JSON.stringify({...item, wasLost: true}));
    window.restartApp();
  });
}

const afterRefusal: Record<string, (phone: Phone) => Promise<void>> = {
  'refused-list': phone => phone.go('Orders'),
  'can-go-now': phone => phone.tap(phone.t('sync.now')),
  async 'lost-in-restore'(phone) {
    await markOutboxLost(phone);
    await phone.tap(phone.t('sync.readyToSend', {count: 1}));
  },
};

const asDriver: Record<string, Shot['open']> = {
  async 'van-form'(phone) {
    await startOrder(phone, 'Campsite Store', [lager]);
    await phone.tap(phone.t('orders.paidNow'));
  },
  'van-sale': phone => openOrder(phone, order => order.mode === 'van' && order.status === 'signed'),
};

export const shots: Shot[] = [
  ...Object.entries(asRep).map(([name, open]): Shot => ({name, role: 'rep', open})),
  ...Object.entries(afterRefusal).map(([name, then]): Shot => ({
    name,
    role: 'rep',
    open: phone => getRefused(phone).then(() => then(phone)),
  })),
  ...Object.entries(asDriver).map(([name, open]): Shot => ({name, role: 'driver', open})),
  {name: 'list-empty', role: 'newcomer', open: phone => phone.go('Orders')},
  {name: 'no-warehouse', role: 'newcomer', open: phone => phone.go('OrderForm')},
];
