import {expect, test} from 'vitest';
import {newLedger} from '../../../tests/support/money';

/** The store has paid the rep $50 ahead, in cash. */
async function paidAhead() {
  const company = await newLedger();
  await company.money.paid(5_000);
  const refundOf = (amountCents, more = {}) => ({
    customerId: company.store,
    amountCents,
    method: 'cash',
    reason: 'Closing down',
    ...more,
  });
  return {...company, refundOf};
}

test('a refund comes off the account and out of the cash of whoever gives it', async () => {
  const {trade, money, rep, refundOf} = await paidAhead();

  await rep.send('refund', refundOf(2_000));

  expect([await trade.balance(), (await money.bag()).heldCents]).toEqual([-3_000, 3_000]);
});

test('the manager is told of a refund', async () => {
  const {money, driver, refundOf} = await paidAhead();

  await driver.send('refund', refundOf(2_000));

  expect(await money.notices()).toEqual([{kind: 'refund', amountCents: 2_000}]);
});

test('money that an unsigned order needs is not refunded', async () => {
  const {trade, rep, refundOf} = await paidAhead();
  await trade.orders(20);

  expect((await rep.attempt('refund', refundOf(2_000))).body).toMatchObject({
    code: 'refundTooLarge',
    refundableCents: 1_000,
  });
});

test('money that two people handed back offline is owed again', async () => {
  const {trade, rep, driver, refundOf} = await paidAhead();

  await rep.send('refund', refundOf(5_000, {handedOver: true}));
  await driver.send('refund', refundOf(5_000, {handedOver: true}));

  expect((await trade.account()).invoices).toMatchObject([{number: 'RF-0002', dueCents: 5_000}]);
});

test('voiding a refund puts the money back on the account and in the bag', async () => {
  const {trade, money, manager, rep, refundOf} = await paidAhead();
  const refundId = await rep.send('refund', refundOf(2_000));

  await manager.send('refundVoid', {refundId, reason: 'Never given'});

  expect([await trade.balance(), (await money.bag()).heldCents]).toEqual([-5_000, 5_000]);
});
