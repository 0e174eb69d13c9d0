import {addDays, DAY_MS, dayOf} from '@draybook/domain';
import {screen, waitFor} from '@testing-library/react-native';
import {randomUUID} from 'node:crypto';
import {emptyCompany} from '../support/company';
import {withClockOff} from '../support/headlessPhone';
import {daysAgo, newLedger} from '../support/money';
import {openPhone} from '../support/phone';

const today = dayOf(new Date(), 'UTC');

/** A manager's phone, after a signed sale of $20.00, by default today. */
async function afterASale(at?) {
  const company = await newLedger();
  await company.money.delivered(10, at);
  return {...company, phone: await openPhone(company.manager)};
}

function returnsThree({rep, store, warehouse, lager}, day) {
  const lines = [{productId: lager, qty: 3, reason: 'unsold'}];
  const salesReturn = {customerId: store, warehouseId: warehouse, lines};
  return rep.send('salesReturn', salesReturn, {createdAt: `${day}T12:00:00Z`});
}

async function picksDay(phone, label, day) {
  await phone.tap(new RegExp(`^${label}`));
  await phone.type('Day (YYYY-MM-DD)', day);
  await phone.tap('OK');
}

test('no report is taken from a 1.0 server', async () => {
  const {phone} = await afterASale();
  await phone.sees('$20');
  const fault = {status: 200, body: '{"service":"draybook","status":"ready"}'};
  phone.line.faults.push({path: '/health', fault});

  await phone.open('VansReport');

  expect(await screen.findByText('This didn’t load')).toBeVisible();
});

test('a range of days changes the figures', async () => {
  const {phone, ...company} = await afterASale(daysAgo(10));
  await returnsThree(company, addDays(today, -2));
  await phone.tap('Reports');
  await phone.sees('-$6');

  await phone.tap('Pick dates');
  await picksDay(phone, 'First day', addDays(today, -10));
  await phone.tap('Show these days');

  await phone.sees('$14');
});

test('a range of more than 366 days says so and can’t be shown', async () => {
  const phone = await openPhone((await emptyCompany()).manager);
  await phone.tap('Reports');
  await phone.tap('Pick dates');

  await picksDay(phone, 'First day', addDays(today, -366));

  await phone.sees('That is more than 366 days. Pick a shorter period.');
  expect(screen.getByRole('button', {name: 'Show these days'})).toBeDisabled();
});

test('a tap on a bar shows its value, also below zero', async () => {
  const {phone, ...company} = await afterASale(daysAgo(4));
  await returnsThree(company, addDays(today, -2));
  await phone.tap('Reports');

  await phone.tap(/: -\$6\.00$/);

  expect(screen.getByText('-$6.00')).toBeVisible();
});

test('a year is drawn with a bar for each month', async () => {
  const {phone} = await afterASale();
  const year = today.slice(0, 4);

  await phone.open('SalesReport', {period: {from: `${year}-01-01`, to: `${year}-12-31`}});

  expect(await screen.findAllByLabelText(/^1 \w+ – \d+ \w+: \$/)).toHaveLength(12);
});

test('a single day has its figure and no chart', async () => {
  const {phone} = await afterASale();

  await phone.open('SalesReport', {period: 'today'});

  await phone.sees('1 signed order');
  expect(screen.queryByLabelText(/: \$20\.00$/)).toBeNull();
});

test('a day’s sales lead to the order behind them', async () => {
  const {phone} = await afterASale();
  await phone.open('SalesOfDay', {day: today});

  await phone.tap(/^SO-0001 · /);

  await phone.sees('Lager');
});

test('a person’s collections lead to the payments behind them', async () => {
  const {phone, trade, manager} = await afterASale();
  const {number} = await manager.record('payments', await trade.collects(1_500));
  await phone.open('ReceivablesReport');

  await phone.tap('Collected');
  await phone.tap('Test rep');

  await phone.sees(new RegExp(`^${number} · `));
});

test('in a CSV a name like =1+1 stays text, and a negative amount stays a number', async () => {
  const company = await newLedger();
  const {trade, money, manager, store} = company;
  const day = addDays(today, -2);
  await money.delivered(10, daysAgo(4));
  await returnsThree(company, day);
  await manager.send('customer', {...trade.storeFields, id: store, name: '=1+1'});
  const phone = await openPhone(manager);
  await phone.open('SalesReport', {period: {from: day, to: day}});
  await phone.tap('By customer');
  await phone.sees('=1+1');

  await phone.tap('Share as CSV');

  expect(phone.shared[0].content.split('\r\n')).toEqual([
    '\ufeffCustomer,Orders,Net sales,Period before,Change over whole days (%)',
    `"'=1+1",0,-6,0,`,
  ]);
});

test('offline after a restart, a report shows its last figures with their period and time', async () => {
  const {phone} = await afterASale();
  await phone.open('SalesReport');
  await phone.sees('1 signed order');
  await phone.goOffline();
  await phone.restart();

  await phone.open('SalesReport', {period: 'today'});

  await phone.sees(/^Last figures: .+ – .+/);
  expect(screen.getByText(/^Loaded .+, \d\d:\d\d\./)).toBeVisible();
  expect(screen.getByText('1 signed order')).toBeVisible();
});

test('of a report with 20,000 rows the phone keeps only the first, and says so', async () => {
  const {phone} = await afterASale();
  const figures = {netCents: 100, beforeCents: 0};
  const body = JSON.stringify({
    totals: {...figures, orders: 777, returnedCents: 0, days: []},
    rows: Array.from({length: 20_000}, () => ({id: randomUUID(), count: 1, ...figures})),
  });
  phone.line.faults.push({path: '/reports/sales-by-product', fault: {status: 200, body}});
  await phone.open('SalesReport');
  await phone.tap('By product');
  await phone.sees('777 signed orders');

  await phone.goOffline();

  await phone.sees(/^The first rows only/);
  const sizes = [...phone.storage.entries.values()].map(text => text.length);
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
});

test('a report that never loaded asks for a connection, and loads when it is back', async () => {
  const {phone} = await afterASale();
  await phone.goOffline();
  await phone.open('PackagingReport');
  await phone.sees('These figures come from the server. Connect, then try again.');

  await phone.goOnline();

  await phone.sees('10 × Crate');
});

test('Home’s figures follow the copy', async () => {
  const {phone, trade} = await afterASale();
  await phone.sees('$20');
  await trade.delivers(5);

  // A change of network starts a sync, as the timer would.
  await phone.goOnline();

  await phone.sees('$30');
});

test('offline the next day, Home’s figures carry their own day', async () => {
  const {phone} = await afterASale();
  await phone.sees('$20');
  await phone.goOffline();

  await withClockOff(DAY_MS, async () => {
    await phone.restart();

    await waitFor(() =>
      expect(screen.getByRole('button', {name: /^Sold \d+ \w+/})).toHaveTextContent(/\$20/),
    );
    expect(screen.queryByText('Sold today')).toBeNull();
  });
});
