import {screen, waitFor} from '@testing-library/react-native';
import {barcodes} from '../support/company';
import {queued, startOrder} from '../support/ordering';
import {openPhone} from '../support/phone';
import {newTrade} from '../support/trade';

test('a scanned case is added at its price and deposit', async () => {
  const {rep} = await newTrade();
  const phone = await openPhone(rep);
  await phone.open('OrderForm');
  await phone.tap('Corner Pantry');

  await phone.tap('Scan products');
  await phone.scan(barcodes.lagerCase);

  expect(await phone.sees('$48.00')).not.toEqual([]);
  expect(screen.getByText('$2.40')).toBeVisible();
});

test('a rep who is new to the store can repeat its last order', async () => {
  const {trade, hire, store} = await newTrade();
  await trade.orders(7);
  const phone = await openPhone(await hire('rep'));
  await phone.open('OrderForm', {customerId: store});

  await phone.tap('Repeat the last order');

  expect(await phone.sees('$14.00')).not.toEqual([]);
});

/** An order of 7 lager that was left unsent, opened from the list after a restart. */
async function reopenedDraft() {
  const {rep, store} = await newTrade();
  const phone = await openPhone(rep);
  await startOrder(phone, store, 7);
  await phone.restart();
  await phone.open('Orders');
  await phone.tap('Draft');
  return phone;
}

test('a draft keeps its lines over a restart', async () => {
  const phone = await reopenedDraft();

  expect(await phone.sees('$14.00')).not.toEqual([]);
});

test('a discarded draft leaves the list', async () => {
  const phone = await reopenedDraft();

  await phone.tap('Discard this draft');
  await phone.tap('Discard');

  await waitFor(() => expect(screen.queryByText('Draft')).toBeNull());
});

/** A rep with no signal orders the last 10 units. Another rep gets them, and then 6 more arrive. */
async function beatenToTheLastUnits() {
  const company = await newTrade({inStock: 10});
  const {trade, dock, hire, rep, store, lager} = company;
  const phone = await openPhone(rep);
  await phone.goOffline();
  await startOrder(phone, store, 10);
  await phone.tap('Submit order');
  await phone.sees('Saved on this phone');
  await (await hire('rep')).send('order', trade.orderPayload(10));
  await dock.stocks(lager, 6);
  return {...company, phone};
}

test('a visit does not wait for the refused order before it', async () => {
  const {phone, store} = await beatenToTheLastUnits();
  await phone.open('Customer', {id: store});
  await phone.tap('Check in');
  await waitFor(() => expect(queued(phone).slice(0, 2)).toEqual(['order', 'visit']));

  await phone.goOnline();

  await waitFor(() => expect(queued(phone)).toEqual(['order']));
});

test('an order that was refused for stock is fixed to what is left', async () => {
  const {phone, lager, forSaleOf} = await beatenToTheLastUnits();
  await phone.restart();
  await phone.open('Outbox');
  await phone.goOnline();
  await phone.sees('Lager: 4 short, 6 in stock');

  await phone.tap('Fix');
  await phone.tap('Make it 6 bottles');
  await phone.tap('Submit order');

  await phone.hasSentAll();
  expect(await forSaleOf(lager)).toBe(0);
});

test('a blocked order says why its IOU was rejected', async () => {
  const {trade, rep, store} = await newTrade({creditLimitCents: 0});
  await trade.rejects(await trade.appliesForIou(2_000), 'Cash only');
  const phone = await openPhone(rep);

  await startOrder(phone, store, 10);

  expect(await screen.findByText(/The IOU for \$20.00 was rejected: Cash only/)).toBeVisible();
});

test('an order shows only its part of a payment that covers two', async () => {
  const {trade, rep} = await newTrade();
  await trade.delivers(10);
  const id = await trade.delivers(10);
  await trade.collects(2_700);
  const phone = await openPhone(rep);

  await phone.open('Order', {id});

  await phone.sees(/^Part of \$27.00/);
  expect(screen.getByText('$7.00')).toBeVisible();
});

test('an order is cancelled from its menu', async () => {
  const {trade, rep, lager, forSaleOf} = await newTrade({inStock: 10});
  const id = await trade.orders(4);
  const phone = await openPhone(rep);
  await phone.open('Order', {id});

  await phone.tap('More actions');
  await phone.tap('Cancel this order');
  await phone.type('Reason', 'The store is closed');
  await phone.tap('Cancel the order');

  await phone.sees('Cancelled');
  await phone.hasSentAll();
  expect(await forSaleOf(lager)).toBe(10);
});

test('without signal, a keeper shares an order as text', async () => {
  const {trade, keeper} = await newTrade();
  const id = await trade.orders(4);
  const phone = await openPhone(keeper);
  await phone.open('Order', {id});
  await phone.goOffline();

  await phone.tap('Share');

  expect(phone.shared[0].message).toContain(
    'Lager (4 bottles × $2.00): $8.00\n\nOrder total: $8.00',
  );
});
