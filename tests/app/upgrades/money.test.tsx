import {balanceOf, sumOf} from '@draybook/domain';
import {screen} from '@testing-library/react-native';
import {openHeadlessPhone} from '../../support/headlessPhone';
import {dayOfAgo} from '../../support/money';
import {openPhone} from '../../support/phone';
import {updatedInACellar, upgradedFrom} from '../../support/release';

test('every store of 1.0 keeps its balance, and Receivables agrees', async () => {
  const {manager, ids} = await upgradedFrom('1.0');

  const {customerAccounts} = await manager.books();
  const {totals} = await manager.call(
    'GET',
    `/reports/receivables?from=${dayOfAgo(-1)}&to=${dayOfAgo(-1)}`,
  );

  const balances = [ids.pantry, ids.bar, ids.kiosk].map(id => balanceOf(customerAccounts[id]));
  expect(balances).toEqual([13_300, -7_500, 0]);
  expect(totals.balanceCents).toBe(sumOf(balances, cents => cents));
});

test('voiding a payment of 1.0 leaves everyone’s cash at 0', async () => {
  const {manager, ids} = await upgradedFrom('1.0');
  const {rows} = await manager.call('GET', '/history/payments');
  const inCash = rows.find(
    ({method, voidedAt, customerId}) => method === 'cash' && !voidedAt && customerId === ids.pantry,
  );

  await manager.send('paymentVoid', {paymentId: inCash.id, reason: 'A false note'});

  expect((await manager.books()).cashBags).toEqual({});
});

test('a return is credited against the lines that 1.0 sold, each at its price', async () => {
  const {rep, ids} = await upgradedFrom('1.0');
  const lines = [{productId: ids.lager, qty: 1_000, reason: 'unsold'}];

  const id = await rep.send('salesReturn', {
    customerId: ids.pantry,
    warehouseId: ids.warehouse,
    lines,
  });

  expect((await rep.record('salesReturns', id)).lines[0].credits).toMatchObject([
    {qty: 96, priceCents: 200},
  ]);
});

test('voiding a return of 1.0 takes back the credit that it got then', async () => {
  const {manager, ids} = await upgradedFrom('1.0');
  const {creditCents} = await manager.record('salesReturns', ids.salesReturn);

  await manager.send('salesReturnVoid', {salesReturnId: ids.salesReturn, reason: 'A typo'});

  expect(balanceOf(await manager.record('customerAccounts', ids.pantry))).toBe(
    13_300 + creditCents,
  );
});

test('a price that 1.0 replaced is still good right after the upgrade', async () => {
  const {rep, ids} = await upgradedFrom('1.0');
  const [priceCents] = (await rep.record('products', ids.lager)).pastPricesCents;
  const lines = [{productId: ids.lager, qty: 1, priceCents}];

  const answer = await rep.attempt('order', {
    customerId: ids.pantry,
    warehouseId: ids.warehouse,
    mode: 'normal',
    lines,
  });

  expect(answer.status).toBe(200);
});

test('an order that waits on a 1.0 phone keeps a deposit which no synced order has', async () => {
  const {rep, storage, ids} = await upgradedFrom('1.0');
  const [key, item] = Object.entries(storage.rep).find(([, text]) =>
    String(text).includes(`"creates":"${ids.queuedOrder}"`),
  );
  const atOldDeposit = String(item).replace('"depositCents":10', '"depositCents":7');
  const phone = await openHeadlessPhone(rep, {...storage.rep, [key]: atOldDeposit});
  const shownOffline = phone.books().orders[ids.queuedOrder];

  await phone.sync();

  const posted = {lines: [{depositCents: 7}]};
  expect([shownOffline, (await rep.books()).orders[ids.queuedOrder]]).toMatchObject([
    posted,
    posted,
  ]);
});

test('a rep’s phone from 1.0 works out a return’s credit with no signal', async () => {
  const {rep, storage, ids} = await upgradedFrom('1.0');
  const phone = await openPhone(rep, updatedInACellar(storage.rep));
  const lines = [{productId: ids.lager, qty: 2, reason: 'unsold'}];

  await phone.open('SalesReturnForm', {initial: {customerId: ids.pantry, lines}});

  expect(await screen.findByText(/^2 bottles × \$2\.\d0$/)).toBeVisible();
});
