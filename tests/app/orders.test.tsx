import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {barcodes} from '../support/company';
import {startOrder} from '../support/ordering';
import {openPhone} from '../support/phone';
import {newTrade} from '../support/trade';

const queued = phone =>
  phone
    .outbox()
    .sort((a, b) => a.position - b.position)
    .map(item => item.entity);

test('a scanned case updates the total and the deposit', async () => {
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

test('a draft is in the list after a restart, until it is discarded', async () => {
  const {rep, store} = await newTrade();
  const phone = await openPhone(rep);
  await startOrder(phone, store, 7);
  await phone.restart();
  await phone.open('Orders');
  await phone.tap('Draft');
  await phone.sees('$14.00');

  await phone.tap('Discard this draft');
  await phone.tap('Discard');

  await waitFor(() => expect(screen.queryByText('Draft')).toBeNull());
});

test('a rep who was beaten to the last 10 units fixes the order, and the visit behind it never waits', async () => {
  const {trade, dock, hire, rep, store, lager, forSaleOf} = await newTrade({inStock: 10});
  const phone = await openPhone(rep);
  await phone.goOffline();
  await startOrder(phone, store, 10);
  await phone.tap('Submit order');
  await phone.sees('Saved on this phone');
  await phone.open('Customer', {id: store});
  await phone.tap('Check in');
  await waitFor(() => expect(queued(phone).slice(0, 2)).toEqual(['order', 'visit']));
  await (await hire('rep')).send('order', trade.orderPayload(10));
  await dock.stocks(lager, 6);

  await phone.restart();
  await phone.open('Outbox');
  await phone.goOnline();
  await phone.sees('Lager: 4 short, 6 in stock');
  await waitFor(() => expect(queued(phone)).toEqual(['order']));
  await phone.tap('Fix');
  await phone.tap('Make it 6 bottles');
  await phone.tap('Submit order');

  await phone.hasSentAll();
  expect(await forSaleOf(lager)).toBe(0);
});

test('an order that the server refused for credit can be fixed by paying now', async () => {
  const {trade, rep, store} = await newTrade({creditLimitCents: 2_000});
  const phone = await openPhone(rep);
  await startOrder(phone, store, 10);
  await trade.delivers(10);
  await phone.tap('Submit order');

  await phone.tap('Fix');
  await phone.tap('Paid now');
  await phone.tap('Submit order');

  expect(await screen.findByText('SO-0002')).toBeVisible();
});

test('"paid now" collects only what the store hasn’t paid ahead', async () => {
  const {trade, rep, store} = await newTrade({creditLimitCents: 0});
  await trade.collects(500);
  const phone = await openPhone(rep);
  await startOrder(phone, store, 10);

  await phone.tap('Paid now');
  await phone.tap('Submit order');

  await phone.sees('SO-0001');
  expect(await trade.balance()).toBe(-2_000);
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

test('"paid now" isn’t taken again when the app dies between the payment and the order', async () => {
  const {rep, store} = await newTrade({creditLimitCents: 0});
  const phone = await openPhone(rep);
  await phone.goOffline();
  await startOrder(phone, store, 10);
  await phone.tap('Paid now');
  const {setMany} = phone.device.storage;
  const disk = jest.spyOn(phone.device.storage, 'setMany').mockImplementation(values => {
    const isOrder = Object.values(values).some(text => text.includes('"entity":"order"'));
    return isOrder ? new Promise(() => {}) : setMany(values);
  });
  fireEvent.press(screen.getByLabelText('Submit order'));
  await phone.sees('The payment is already taken');
  disk.mockRestore();

  await phone.restart();
  await phone.open('OrderForm', {customerId: store});
  await phone.tap('Submit order');

  await waitFor(() => expect(queued(phone)).toEqual(['payment', 'order']));
});

test('"paid now" takes no money for an order that the phone refuses', async () => {
  const {rep, manager, store, crate} = await newTrade();
  await manager.send('packagingType', {id: crate, name: 'Crate', depositCents: 100_000_000_000});
  const phone = await openPhone(rep);
  await phone.goOffline();
  await startOrder(phone, store, 10);
  await phone.tap('Paid now');

  await phone.tap('Submit order');

  await phone.sees(/The total is too large/);
  expect(queued(phone)).toEqual([]);
});

test('cancelling an order brings its stock back', async () => {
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

test('a keeper can open an order and, without signal, share it as text', async () => {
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
