import {monthBefore} from '@draybook/domain';
import {screen, waitFor} from '@testing-library/react-native';
import {emptyCompany} from '../support/company';
import {pagesOf, unzipped} from '../support/downloads';
import {dayOfAgo} from '../support/money';
import {openPhone} from '../support/phone';
import {newTrade} from '../support/trade';

async function sharedAfter(phone, ...controls) {
  for (const control of controls) await phone.tap(control);
  await waitFor(() => expect(phone.shared).toHaveLength(1));
  return phone.shared[0];
}

async function lookingAtOrder() {
  const {trade, rep} = await newTrade();
  const id = await trade.orders(4);
  const phone = await openPhone(rep);
  await phone.open('Order', {id});
  return phone;
}

test('an order is shared as the server’s delivery note', async () => {
  const {name, bytes} = await sharedAfter(await lookingAtOrder(), 'Share');

  expect(name).toBe('Order SO-0001.pdf');
  expect(pagesOf(bytes)[0]).toContain('Delivery note | SO-0001');
});

test('an expired token is renewed on the way to a paper', async () => {
  const phone = await lookingAtOrder();
  phone.line.faults.push({path: '/papers', fault: {status: 401, body: '{"code":"signedOut"}'}});

  expect((await sharedAfter(phone, 'Share')).mimeType).toBe('application/pdf');
});

test('the text is shared when the paper does not arrive', async () => {
  const phone = await lookingAtOrder();
  phone.line.faults.push({path: '/papers', fault: {status: 502, body: '<h1>Bad gateway</h1>'}});

  expect((await sharedAfter(phone, 'Share')).message).toContain('Order total: $8.00');
});

test('work that is still waiting is sent before its paper is fetched', async () => {
  const {trade, rep, store} = await newTrade();
  await trade.delivers(10);
  const phone = await openPhone(rep);
  await phone.open('PaymentForm', {initial: {customerId: store, amountCents: 2_000}});

  const {bytes} = await sharedAfter(phone, 'Confirm payment', 'Share');

  expect(pagesOf(bytes)[0]).toContain('Payment receipt | PAY-0001');
});

test('an empty company reaches its first statement through the screens alone', async () => {
  const phone = await openPhone((await emptyCompany()).manager);
  phone.files.offer(
    'stores.csv',
    'Name,Opening balance,Balance date\nCorner Pantry,120.50,2020-03-31',
  );
  for (const control of ['Import stores', 'Choose a file', 'Review', /^Import 1 /])
    await phone.tap(control);
  await phone.sees(/^1 \w+ imported/);

  const {bytes} = await sharedAfter(
    phone,
    'Customers',
    'Corner Pantry',
    'Statement',
    'Share statement',
  );

  expect(pagesOf(bytes)[0]).toMatch(
    /Statement of account.*Corner Pantry.*Closing balance \| \$120\.50/,
  );
});

test('without signal, a statement is the balance and what is unpaid, as text', async () => {
  const {trade, rep, store} = await newTrade();
  await trade.delivers(10);
  const phone = await openPhone(rep);
  await phone.goOffline();
  await phone.open('Customer', {id: store});

  const {message} = await sharedAfter(phone, 'Statement', 'Share statement');

  expect(message).toMatch(
    /Balance: \$20\.00\n\nSO-0001 .*: \$20\.00\n\nPackaging owed\nCrate: 10$/,
  );
});

test('a manager shares last month’s export from Settings', async () => {
  const phone = await openPhone((await newTrade()).manager);
  const {from, to} = monthBefore(dayOfAgo(0));
  await phone.open('Settings');

  const {bytes} = await sharedAfter(phone, 'Export data', 'Last month', 'Download and share');

  expect(phone.line.passed).toContain(`/export?from=${from}&to=${to}`);
  expect(unzipped(bytes).rows('customers.csv')).toMatchObject([{Name: 'Corner Pantry'}]);
});

test('an export that breaks off says so, and can be tried again', async () => {
  const phone = await openPhone((await emptyCompany()).manager);
  phone.line.faults.push({path: '/export', fault: 'loseReply'});
  await phone.open('Settings');

  for (const control of ['Export data', 'Download and share']) await phone.tap(control);

  await phone.sees(/^The download didn’t finish/);
  expect(screen.getByRole('button', {name: 'Download and share'})).toBeEnabled();
});
