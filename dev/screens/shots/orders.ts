import type {Order} from '@draybook/domain';
import type {Phone, Shot} from '../Shot';

export async function storeNamed(phone: Phone, name: string): Promise<string> {
  return (await phone.rows('customers')).find(store => store.name === name)!.id;
}

async function startOrder(phone: Phone, store: string, goods: string[] = []): Promise<void> {
  await phone.go('OrderForm', {customerId: await storeNamed(phone, store)});
  for (const name of goods) {
    await phone.tap(phone.t('catalogue.addProduct'));
    await phone.fill(phone.t('catalogue.search'), name);
    await phone.tap(name);
  }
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
    await phone.fill(gin, '11');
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

async function refuseForCredit(phone: Phone): Promise<void> {
  const json = {code: 'overCredit', overCents: 2_480};
  await phone.page.route('**/outbox', route => route.fulfill({status: 409, json}));
}

const asDriver: Record<string, Shot['open']> = {
  async 'van-form'(phone) {
    await startOrder(phone, 'Campsite Store', [lager]);
    await phone.tap(phone.t('orders.paidNow'));
  },
  'van-sale': phone => openOrder(phone, order => order.mode === 'van'),
  async 'van-refused'(phone) {
    await startOrder(phone, 'Ferry Inn', [lager]);
    await refuseForCredit(phone);
    await phone.tap(phone.t('orders.sell'));
  },
};

export const shots: Shot[] = [
  ...Object.entries(asRep).map(([name, open]): Shot => ({name, role: 'rep', open})),
  ...Object.entries(asDriver).map(([name, open]): Shot => ({name, role: 'driver', open})),
  {name: 'list-empty', role: 'newcomer', open: phone => phone.go('Orders')},
  {name: 'no-warehouse', role: 'newcomer', open: phone => phone.go('OrderForm')},
];
