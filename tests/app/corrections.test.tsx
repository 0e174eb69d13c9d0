import {screen} from '@testing-library/react-native';
import {newLedger} from '../support/money';
import {typeLager} from '../support/ordering';
import {openPhone} from '../support/phone';

async function makeVoid(phone, what) {
  await phone.tap('More actions');
  await phone.tap(`Void this ${what}`);
  await phone.type('Reason', 'A typo');
  await phone.tap(`Void the ${what}`);
}

test('a manager voids a return and enters it again, without signal', async () => {
  const {trade, money, manager} = await newLedger();
  await trade.delivers(50);
  const id = await money.returned(40);
  const phone = await openPhone(manager);
  await phone.open('SalesReturn', {id});
  await phone.sees('SR-0001 posted');
  await phone.goOffline();

  await makeVoid(phone, 'return');
  await phone.tap('Enter it again');
  await typeLager(phone, 4);
  await phone.tap('Post return');
  await phone.goOnline();

  await phone.sees('SR-0002 posted');
  expect(await trade.balance()).toBe(9_200);
});

test('a manager voids a confirmed recovery', async () => {
  const {trade, manager, rep, store, crate} = await newLedger();
  const counts = [{typeId: crate, qty: 240}];
  const id = await rep.send('recovery', {
    customerId: store,
    kind: 'packaging',
    counts,
    vanId: null,
  });
  await trade.approves(id);
  const phone = await openPhone(manager);
  await phone.open('Recovery', {id});

  await makeVoid(phone, 'recovery');

  await phone.sees(/^Voided by/);
  await phone.hasSentAll();
  expect((await trade.account()).packaging).toEqual({});
});

test('an adjustment from the store’s page shows in its history, with who and why', async () => {
  const {trade, manager, store} = await newLedger();
  const phone = await openPhone(manager);
  await phone.open('Customer', {id: store});

  for (const control of ['More actions', 'Adjust the account']) await phone.tap(control);
  await phone.type('Amount', '71.10');
  await phone.tap('Owes less');
  await phone.type('Reason', 'A flat keg');
  for (const control of ['Post adjustment', 'Done', 'Adjustments']) await phone.tap(control);

  expect(await screen.findByText(/\w: A flat keg$/)).toBeVisible();
  await phone.hasSentAll();
  expect(await trade.balance()).toBe(-7_110);
});

test('a rep refunds what a store has paid ahead, and no more', async () => {
  const {trade, rep, store} = await newLedger();
  await trade.collects(5_000);
  const phone = await openPhone(rep);
  await phone.open('Customer', {id: store});
  for (const control of ['More actions', 'Give a refund']) await phone.tap(control);
  await phone.type('Reason', 'Closing down');

  await phone.type('Amount', '60');
  await phone.tap('Confirm refund');
  await phone.sees('The store can get back $50.00 at most.');
  await phone.type('Amount', '50');
  await phone.tap('Confirm refund');

  await phone.sees('RF-0001 posted');
  expect(await trade.balance()).toBe(0);
});
