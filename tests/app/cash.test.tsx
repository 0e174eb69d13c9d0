import {screen} from '@testing-library/react-native';
import {daysAgo, newLedger} from '../support/money';
import {openPhone} from '../support/phone';

/** The driver took $366.60 in cash two days ago. */
async function afterARound() {
  const company = await newLedger();
  await company.money.paid(36_660, daysAgo(2), {}, company.driver);
  return company;
}

test('Home shows a driver the cash of earlier days, and the payments behind it', async () => {
  const {driver} = await afterARound();
  const phone = await openPhone(driver);

  await phone.tap('$366.60');

  expect(await screen.findByText(/^PAY-0001/)).toBeVisible();
});

test('a keeper who approves an unload counts the driver’s cash next, also without signal', async () => {
  const {trade, money, keeper, driver} = await afterARound();
  await trade.loadsVan(30);
  const id = await trade.requestsLoad(30, {direction: 'unload'});
  const phone = await openPhone(keeper);
  await phone.open('VanLoad', {id});
  await phone.tap('Counts match');
  await phone.tap('Approve');
  await phone.sees('Expected');
  await phone.goOffline();

  await phone.type('Counted', '350');
  await phone.sees('$16.60 short');
  await phone.tap('Confirm hand-in');
  await phone.sees('Saved on this phone');
  await phone.goOnline();

  await phone.hasSentAll();
  expect(await money.bag(driver)).toMatchObject({heldCents: 1_660});
});

test('a manager finds yesterday’s shortage on Home, and writes it off', async () => {
  const {money, manager, keeper, driver} = await afterARound();
  await keeper.send(
    'cashHandIn',
    {holderId: driver.userId, amountCents: 35_000},
    {createdAt: daysAgo(1)},
  );
  const phone = await openPhone(manager);

  await phone.tap('$16.60 short');
  await phone.tap('Write it off');
  await phone.type('Reason', 'Wrong change');
  await phone.tap('Write it off');

  await phone.sees(/^CH-0002/);
  expect(await money.bag(driver)).toMatchObject({heldCents: 0});
});
