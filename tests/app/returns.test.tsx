import {screen} from '@testing-library/react-native';
import {typeLager} from '../support/ordering';
import {openPhone} from '../support/phone';
import {newTrade} from '../support/trade';

/** The store has bought 10 lager at $2.00. */
async function afterASale() {
  const company = await newTrade();
  await company.trade.delivers(10);
  return company;
}

async function enterReturn(phone, customerId, qty) {
  await phone.open('SalesReturnForm', {initial: {customerId}});
  await phone.tap('Add a product');
  await phone.tap('Lager');
  await typeLager(phone, qty);
}

test('a return says which units get no credit before it is posted', async () => {
  const {rep, store} = await afterASale();
  const phone = await openPhone(rep);

  await enterReturn(phone, store, 14);

  await phone.sees('No credit for 4 bottles');
  expect(screen.getByText('$20.00 credit')).toBeVisible();
});

test('a return starts at no quantity, and asks for one', async () => {
  const {rep, store} = await afterASale();
  const phone = await openPhone(rep);
  await phone.open('SalesReturnForm', {initial: {customerId: store}});

  for (const control of ['Add a product', 'Lager', 'Post return']) await phone.tap(control);

  expect(await screen.findByText('Enter how many come back.')).toBeVisible();
});

test('one product comes back for two reasons', async () => {
  const {rep, store} = await afterASale();
  const phone = await openPhone(rep);
  await enterReturn(phone, store, 10);

  await phone.tap('Another reason');
  await typeLager(phone, 4, 'Lager, Broken');
  await phone.tap('Post return');

  await phone.sees(/ posted$/);
  expect((await rep.call('GET', '/history/salesReturns')).rows[0].lines).toMatchObject([
    {qty: 10, reason: 'unsold'},
    {qty: 4, reason: 'broken'},
  ]);
});

test('a phone that has neither the purchases nor signal leaves the credit to the server', async () => {
  const {hire, store} = await afterASale();
  const phone = await openPhone(await hire('rep'));
  await phone.goOffline();

  await enterReturn(phone, store, 4);
  await phone.tap('Post return');
  await phone.sees('Saved on this phone');
  expect(screen.getByText('The server will work out the credit')).toBeVisible();
  expect(screen.queryByText(/\$/)).toBeNull();

  await phone.goOnline();
  await phone.sees('$8.00');
});

test('a driver’s return goes into their own van', async () => {
  const {driver, store, van, lager, stockOf} = await afterASale();
  const phone = await openPhone(driver);

  await enterReturn(phone, store, 4);
  await phone.tap('Post return');

  await phone.sees(/ posted$/);
  expect(await stockOf(lager, van)).toBe(4);
});

test('empties collected offline stay on their van, though the driver has another by then', async () => {
  const {manager, driver, store, van, crate} = await afterASale();
  const phone = await openPhone(driver);
  await phone.goOffline();
  await phone.open('RecoveryForm', {initial: {customerId: store}});
  await phone.type('Crate', '8');
  await phone.tap('Record');
  await manager.send('warehouse', {id: van, name: 'Van 1', type: 'van', driverId: null});
  await manager.send('warehouse', {
    name: 'Van 2',
    type: 'van',
    driverId: driver.userId,
  });

  await phone.goOnline();

  await phone.hasSentAll();
  expect(await manager.record('vanHoldings', van)).toMatchObject({counts: {[crate]: 8}});
});
