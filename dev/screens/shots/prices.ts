import {addLines} from '../lines';
import {rowNamed} from '../rowNamed';
import type {Phone, Shot} from '../Shot';
import {lager} from './stock';

async function openBars(phone: Phone): Promise<void> {
  await phone.go('PriceList', {id: (await rowNamed(phone, 'priceLists', 'Bars')).id});
}

async function orderForABar(phone: Phone): Promise<void> {
  await phone.go('OrderForm', {customerId: (await rowNamed(phone, 'customers', 'Ferry Inn')).id});
  await addLines(phone, ['Harbour Lager Keg 50 l', lager]);
}

const asManager: Record<string, Shot['open']> = {
  lists: phone => phone.go('PriceLists'),
  list: openBars,
  entry: phone => openBars(phone).then(() => phone.tap('Harbour Amber Ale 500 ml')),
  order: orderForABar,
  picker: phone => orderForABar(phone).then(() => phone.tap(phone.t('catalogue.addProduct'))),
  async 'new-case-size'(phone) {
    await phone.go('ProductForm', {initial: {id: (await rowNamed(phone, 'products', lager)).id}});
    await phone.fill(phone.t('catalogue.caseSize'), '20');
    await phone.tap(phone.t('kit.save'));
  },
};

export const shots: Shot[] = Object.entries(asManager).map(([name, open]) => ({
  name,
  role: 'manager',
  open,
}));
