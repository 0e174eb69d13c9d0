import {screen} from '@testing-library/react-native';
import {addLager} from '../support/ordering';
import {openPhone} from '../support/phone';
import {checkInAt, deli} from '../support/stores';
import {newTrade} from '../support/trade';

async function withApprovalsSearched() {
  const {manager, rep} = await newTrade();
  await rep.send('customer', deli);
  const phone = await openPhone(manager);
  await phone.tap('To approve');
  await phone.type(/^Search/, 'nobody');
  await phone.tap('Home');
  return phone;
}

test('a figure on Home shows what it counts, however the list was left', async () => {
  const phone = await withApprovalsSearched();

  await phone.tap('To approve');

  expect(await screen.findByText('Bridge Deli')).toBeVisible();
});

test('a tab returns to its list as it was left', async () => {
  const phone = await withApprovalsSearched();

  await phone.tap('Approvals');

  expect(await screen.findByDisplayValue('nobody')).toBeVisible();
});

test.each([
  ['Visited', /^Corner Pantry$/],
  ['Ordered', /SO-0001/],
  ['Collected', /PAY-0001/],
])("%s on a rep's Home leads to what is behind it", async (figure, record) => {
  const {trade, rep, store} = await newTrade();
  await rep.send('visit', checkInAt(store));
  await trade.orders(1);
  await trade.collects(100);
  const phone = await openPhone(rep);

  await phone.tap(figure);

  expect(await screen.findByText(record)).toBeVisible();
});

test('Home tells a rep that their store was rejected', async () => {
  const {trade, rep} = await newTrade();
  await trade.rejects(await rep.send('customer', deli), 'No licence');

  const phone = await openPhone(rep);

  await phone.sees('Bridge Deli was rejected');
  expect(screen.getByText('No licence')).toBeVisible();
});

test('a refused order stays in Orders', async () => {
  const {trade, rep, store} = await newTrade({inStock: 24});
  const phone = await openPhone(rep);
  await phone.goOffline();
  await phone.open('OrderForm', {customerId: store});
  await addLager(phone, 24);
  await phone.tap(/^Submit/);
  await trade.orders(24);
  await phone.goOnline();

  await phone.restart();
  await phone.tap('Ordered');

  expect(await screen.findByText('Order · $48.00')).toBeVisible();
});
