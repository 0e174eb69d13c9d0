import {openHeadlessPhone} from '../../support/headlessPhone';
import {upgradedFrom} from '../../support/release';

test('an order that 1.0 took names no delivery day, on the phone or the server', async () => {
  const {keeper, storage} = await upgradedFrom('1.0');
  const phone = await openHeadlessPhone(keeper, storage.keeper);

  const order = Object.values(phone.books().orders).find(({status}) => status === 'submitted');

  expect(order.deliverOn).toBeNull();
  expect((await keeper.record('orders', order.id)).deliverOn).toBeNull();
});
