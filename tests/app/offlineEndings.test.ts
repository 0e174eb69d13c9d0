import {openHeadlessPhone} from '../support/headlessPhone';
import {newTrade} from '../support/trade';

const reason = 'A mistake';

async function withOrderThatWillBeRefused() {
  const company = await newTrade({inStock: 50});
  const phone = await openHeadlessPhone(company.rep);
  const orderId = await phone.saves('order', company.trade.orderPayload(40));
  await company.manager.send('order', company.trade.orderPayload(30));
  return {...company, phone, orderId};
}

test('an order that is cancelled offline and then refused leaves nothing to fix', async () => {
  const {phone, orderId} = await withOrderThatWillBeRefused();
  await phone.saves('orderCancel', {orderId, reason});

  await phone.sync();

  expect([phone.items(), phone.books().orders]).toEqual([[], {}]);
});

test('money that was taken for such an order is still recorded', async () => {
  const {phone, orderId, store: customerId, trade} = await withOrderThatWillBeRefused();
  await phone.saves('payment', {
    customerId,
    amountCents: 8_000,
    method: 'cash',
    orderIds: [orderId],
  });
  await phone.saves('orderCancel', {orderId, reason});

  await phone.sync();

  expect([phone.items(), await trade.balance()]).toEqual([[], -8_000]);
});

/** Each makes a record, and returns the payload that ends it. */
const endings = {
  orderCancel: async ({trade}) => ({orderId: await trade.orders(5), reason}),
  purchaseOrderCancel: async ({dock, lager}) => ({
    purchaseOrderId: await dock.orders({[lager]: 5}),
  }),
  purchaseOrderClose: async ({dock, lager}) => ({purchaseOrderId: await dock.orders({[lager]: 5})}),
  async paymentVoid({manager, store: customerId}) {
    const payment = {customerId, amountCents: 100, method: 'cash', orderIds: []};
    return {paymentId: await manager.send('payment', payment), reason};
  },
  async iouSettle({trade}) {
    const iouId = await trade.appliesForIou(100);
    await trade.approves(iouId);
    return {iouId};
  },
};

test.each(Object.keys(endings))('%s counts as done when someone else was first', async entity => {
  const company = await newTrade();
  const payload = await endings[entity](company);
  const phone = await openHeadlessPhone(company.manager);
  await phone.saves(entity, payload);
  await (await company.hire('manager')).send(entity, payload);

  await phone.sync();

  expect(phone.items()).toEqual([]);
});

test('cancelling an order that was signed meanwhile still needs a look', async () => {
  const {trade, rep} = await newTrade();
  const orderId = await trade.orders(5);
  const phone = await openHeadlessPhone(rep);
  await phone.saves('orderCancel', {orderId, reason});
  await trade.getsSigned(await trade.dispatches(orderId));

  await phone.sync();

  expect(phone.setAside()).toMatchObject([{lastError: {code: 'orderSigned'}}]);
});
