import {randomUUID} from 'node:crypto';
import type {Phone, Shot} from '../Shot';
import {tellPhone} from '../tellPhone';

/** Scans one case of a pick list for all the open orders. */
async function startList(phone: Phone): Promise<void> {
  const orders = (await phone.rows('orders')).filter(({status}) => status === 'submitted');
  const products = await phone.rows('products');
  const first = products.find(({id}) => id === orders[0]!.lines[0]!.productId)!;
  await phone.go('PickList', {id: randomUUID(), orderIds: orders.map(({id}) => id)});
  await phone.scan(first.caseBarcodes[0]!.barcode);
}

/** The demo needs its only driver, so this phone alone is told that they have left. */
async function withoutTheDriver(phone: Phone): Promise<void> {
  const drivers = (await phone.rows('members')).filter(({role}) => role === 'driver');
  const members = drivers.map(driver => ({...driver, active: false}));
  await tellPhone(phone, {changes: {members}});
  await phone.go('Dispatch');
}

export const shots: Shot[] = [
  {
    name: 'selecting',
    role: 'keeper',
    async open(phone): Promise<void> {
      await phone.go('Dispatch', {id: randomUUID(), start: {stage: 'toPick'}});
      await phone.tap(phone.t('deliveries.together.select'));
      await phone.tap(phone.t('deliveries.together.selectAll'));
    },
  },
  {
    name: 'naming-a-day',
    role: 'rep',
    async open(phone): Promise<void> {
      const {customerId, deliverOn, lines} = (await phone.rows('orders')).find(
        order => order.deliverOn,
      )!;
      const refused = {id: randomUUID(), deliverOn, lines: lines.slice(0, 1)};
      await phone.go('OrderForm', {customerId, refused});
      await phone.page.getByText(phone.t('deliveries.day.hint')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'for-a-later-day',
    role: 'rep',
    async open(phone): Promise<void> {
      const {id} = (await phone.rows('orders')).find(order => order.deliverOn)!;
      await phone.go('Order', {id});
    },
  },
  {name: 'pick-list', role: 'keeper', open: startList},
  {
    name: 'sharing-out',
    role: 'keeper',
    async open(phone): Promise<void> {
      await startList(phone);
      await phone.tap(phone.t('deliveries.picking.assign'));
    },
  },
  {name: 'no-driver', role: 'keeper', open: withoutTheDriver},
];
