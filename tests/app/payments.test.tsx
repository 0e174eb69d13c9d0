import {screen, waitFor} from '@testing-library/react-native';
import {startOrder} from '../support/ordering';
import {openPhone} from '../support/phone';
import {newTrade} from '../support/trade';

/** Offline, the rep collects the store's one invoice of $20. */
async function collectOffline() {
  const {trade, rep, store} = await newTrade();
  await trade.delivers(10);
  const phone = await openPhone(rep);
  await phone.goOffline();
  await phone.open('PaymentForm', {initial: {customerId: store}});
  await phone.tap('SO-0001 · $20.00');
  await phone.tap('Confirm payment');
  await phone.sees('Payment receipt');
  return {trade, phone};
}

test('a payment survives the app being killed the moment its receipt shows', async () => {
  const {trade, phone} = await collectOffline();

  await phone.restart();
  await phone.goOnline();

  await phone.hasSentAll();
  expect(await trade.balance()).toBe(0);
});

test('a receipt shared offline names the invoices that it covers', async () => {
  const {phone} = await collectOffline();

  await phone.tap('Share');

  expect(phone.shared[0].message).toContain('What it covers\nSO-0001: $20.00');
});

test('a blocked order goes through after the payment that it offers', async () => {
  const {trade, rep, store} = await newTrade({creditLimitCents: 1_500});
  const phone = await openPhone(rep);
  await startOrder(phone, store, 10);

  for (const control of ['Take payment', 'Confirm payment', 'Done', 'Submit order']) {
    await phone.tap(control);
  }

  await phone.sees('SO-0001');
  expect(await trade.balance()).toBe(-500);
});

test('a payment reaches the server though the order that it ticks is refused', async () => {
  const {trade, rep, store} = await newTrade({inStock: 10});
  const phone = await openPhone(rep);
  await phone.goOffline();
  await startOrder(phone, store, 10);
  for (const control of [
    'Submit order',
    'More actions',
    'Take payment',
    'Confirm payment',
    'Done',
  ]) {
    await phone.tap(control);
  }
  await trade.orders(10);

  await phone.goOnline();

  await phone.sees('Fix');
  await waitFor(async () => expect(await trade.balance()).toBe(-2_000));
});

test('a manager voids a payment with a reason', async () => {
  const {trade, manager} = await newTrade();
  await trade.delivers(10);
  const id = await trade.collects(2_000);
  const phone = await openPhone(manager);
  await phone.open('Payment', {id});
  await phone.sees('Payment receipt');

  await phone.tap('More actions');
  await phone.tap('Void this payment');
  await phone.type('Reason', 'The transfer bounced');
  await phone.tap('Void the payment');

  await phone.hasSentAll();
  expect(await screen.findByText(/^Voided by/)).toBeVisible();
  expect(await trade.balance()).toBe(2_000);
});

test.each([
  [0, 'settled'],
  [10_000, 'approved'],
])(
  'with a limit of %d, paying an order as the form suggests leaves its IOU %s',
  async (creditLimitCents, status) => {
    const {trade, rep, store} = await newTrade({creditLimitCents});
    const iouId = await trade.appliesForIou(4_000);
    await trade.approves(iouId);
    await trade.delivers(20);
    const phone = await openPhone(rep);
    await phone.open('PaymentForm', {initial: {customerId: store}});

    await phone.tap('SO-0001 · $40.00');
    await phone.tap('Confirm payment');

    await phone.sees('PAY-0001 posted');
    expect(await rep.record('ious', iouId)).toMatchObject({status});
  },
);

test('the sender of a rejected IOU sees the reason', async () => {
  const {trade, rep} = await newTrade();
  await trade.rejects(await trade.appliesForIou(15_000), 'They paid late twice');
  const phone = await openPhone(rep);
  await phone.open('Ious');

  await phone.tap('Rejected');

  expect(await screen.findByText('They paid late twice')).toBeVisible();
});

test('a manager settles an IOU', async () => {
  const {trade, manager} = await newTrade();
  const id = await trade.appliesForIou(15_000);
  await trade.approves(id);
  const phone = await openPhone(manager);
  await phone.open('Iou', {id});

  for (const control of ['More actions', 'Mark as settled', 'Confirm']) await phone.tap(control);

  await phone.hasSentAll();
  expect(await screen.findByText('Settled by')).toBeVisible();
});
