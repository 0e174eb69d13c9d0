import {screen, waitFor} from '@testing-library/react-native';
import {openPhone} from '../support/phone';
import {deli, withStores} from '../support/stores';
import {newTrade} from '../support/trade';

test('the status filter leaves only the pending customers', async () => {
  const {rep} = await withStores('Corner Pantry');
  await rep.send('customer', deli);
  const phone = await openPhone(rep);
  await phone.open('Customers');

  await phone.tap('Pending 1');

  expect(await screen.findByText('Bridge Deli')).toBeVisible();
  await waitFor(() => expect(screen.queryByText('Corner Pantry')).toBeNull());
});

test('a rejected customer is corrected and sent again', async () => {
  const {manager, rep} = await withStores();
  const id = await rep.send('customer', deli);
  await manager.call('POST', `/approvals/${id}/reject`, {reason: 'Where is it?'});
  const phone = await openPhone(rep, ({location}) => location.set({lat: 38.9, lng: -77.04}));
  await phone.open('Customer', {id});
  await phone.sees('Where is it?');

  await phone.tap('Correct and send again');
  await phone.tap('Capture');
  await phone.tap('Send for approval');
  await phone.sees('Saved');
  await phone.hasSentAll();

  expect(await rep.record('customers', id)).toMatchObject({status: 'pending', lat: 38.9});
});

test("an edit whose limit was locked meanwhile is fixed with the manager's limit", async () => {
  const {manager, rep} = await withStores();
  const id = await rep.send('customer', deli);
  const phone = await openPhone(rep);
  await phone.goOffline();
  await phone.open('CustomerForm', {initial: {id}});
  await phone.type('Credit limit', '900');
  await phone.type('Contact', 'The cook');
  await phone.tap('Save');
  await manager.call('POST', `/approvals/${id}/approve`, {creditLimitCents: 80_000});
  await phone.goOnline();

  await phone.open('Outbox');
  await phone.tap('Fix');
  await screen.findByDisplayValue('800.00');
  await phone.tap('Save');
  await phone.hasSentAll();

  expect(await rep.record('customers', id)).toMatchObject({
    contact: 'The cook',
    creditLimitCents: 80_000,
  });
});

test("a customer's page shows what they owe in money and in packaging", async () => {
  const {rep, trade, store} = await newTrade({creditLimitCents: 100_000});
  await trade.delivers(450);
  const phone = await openPhone(rep);

  await phone.open('Customer', {id: store});

  for (const text of ['Limit $1,000.00', '$100.00 left', '450 pieces', '$45.00']) {
    expect(await screen.findByText(text)).toBeVisible();
  }
});
