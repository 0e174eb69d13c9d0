import {unpaidOrdersOf} from '@draybook/domain';
import {screen} from '@testing-library/react-native';
import {startOrder} from '../support/ordering';
import {openPhone} from '../support/phone';
import {newTrade} from '../support/trade';

async function onTheRoad(company) {
  await company.trade.loadsVan(50);
  const phone = await openPhone(company.driver);
  await phone.goOffline();
  return phone;
}

async function confirmAndSignOff(phone) {
  for (const control of ['Confirm sale', 'By photo', 'Take the photo', 'Send photo']) {
    await phone.tap(control);
  }
}

test('a van day offline syncs to the right stock, balances and paid invoices', async () => {
  const company = await newTrade({creditLimitCents: 0});
  const {trade, manager, rep, store: cashStore, lager, van, stockOf} = company;
  const bar = await rep.send('customer', {
    ...trade.storeFields,
    name: 'The Anchor Bar',
    creditLimitCents: 10_000,
  });
  await trade.approves(bar);
  const phone = await onTheRoad(company);

  await startOrder(phone, cashStore, 10);
  await phone.tap('Paid now');
  await confirmAndSignOff(phone);
  await phone.tap('Done');
  await startOrder(phone, bar, 25);
  await confirmAndSignOff(phone);
  await phone.tap('Take payment');
  await phone.type('Amount', '30');
  await phone.tap('Confirm payment');
  await phone.sees('Payment receipt');
  await phone.goOnline();
  await phone.hasSentAll();
  for (const id of Object.keys((await manager.books()).deliveries)) await trade.approves(id);

  expect(await stockOf(lager, van)).toBe(15);
  expect((await manager.books()).customerAccounts).toMatchObject({
    [cashStore]: {invoices: [], unapplied: [], unsigned: []},
    [bar]: {invoices: [{number: 'SO-0002', dueCents: 2_000}], unapplied: [], unsigned: []},
  });
});

test('a van sale is recorded though the limit was used up meanwhile', async () => {
  const company = await newTrade({creditLimitCents: 2_000});
  const {trade, store, lager, van, stockOf} = company;
  const phone = await onTheRoad(company);
  await startOrder(phone, store, 10);
  await phone.tap('Confirm sale');
  await trade.delivers(5);

  await phone.goOnline();

  await phone.hasSentAll();
  expect(await stockOf(lager, van)).toBe(40);
});

test('cash for a van sale stays with that sale, though an older invoice is open', async () => {
  const company = await newTrade({creditLimitCents: 2_000});
  const {trade, store} = company;
  const phone = await onTheRoad(company);
  await startOrder(phone, store, 10);
  await confirmAndSignOff(phone);
  for (const control of ['Take payment', 'Confirm payment', 'Done']) await phone.tap(control);
  const older = await trade.delivers(5);

  await phone.goOnline();

  await phone.hasSentAll();
  expect(unpaidOrdersOf(await trade.account())).toMatchObject([{orderId: older, dueCents: 1_000}]);
});

test('a van sale refused for stock offers a count of the van', async () => {
  const company = await newTrade();
  const phone = await onTheRoad(company);
  await company.keeper.send('stockCount', {
    warehouseId: company.van,
    reason: 'A spot check',
    lines: [{productId: company.lager, qtyCounted: 5}],
  });
  await startOrder(phone, company.store, 10);
  await phone.tap('Confirm sale');

  await phone.goOnline();

  expect(await screen.findByLabelText('Count the van')).toBeVisible();
});

test('a driver whose van is empty is told to ask for a load', async () => {
  const {driver, store} = await newTrade();
  const phone = await openPhone(driver);

  await phone.open('OrderForm', {customerId: store});

  expect(await screen.findByText('The van is empty')).toBeVisible();
});

test('a driver without a van is told who can give them one', async () => {
  const {hire} = await newTrade();
  const phone = await openPhone(await hire('driver'));

  await phone.open('OrderForm');

  expect(await screen.findByText(/^A manager links you to one/)).toBeVisible();
});
