import {expect, test} from 'vitest';
import {dayOfAgo, daysAgo, newLedger} from '../../../tests/support/money';

/** The rep took $366.60 in cash five days ago. */
async function holdingCash() {
  const company = await newLedger();
  const {money, manager, keeper, rep} = company;
  const holderId = rep.userId;
  return {
    ...company,
    holderId,
    paymentId: await money.paid(36_660, daysAgo(5)),
    handsIn: (amountCents, days = 3) =>
      keeper.send('cashHandIn', {holderId, amountCents}, {createdAt: daysAgo(days)}),
    writesOff: amountCents =>
      manager.attempt('cashWriteOff', {holderId, amountCents, reason: 'Lost'}),
  };
}

test('a person holds the cash that they took, and no transfer', async () => {
  const {money} = await holdingCash();

  await money.paid(1_000, undefined, {method: 'transfer'});

  expect(await money.bag()).toMatchObject({heldCents: 36_660, shortCents: 0});
});

test('what a hand-in lacks stays with the person', async () => {
  const {money, handsIn} = await holdingCash();

  await handsIn(35_000);

  expect(await money.bag()).toMatchObject({heldCents: 1_660, shortCents: 1_660});
});

test('a shortage ends when it is paid', async () => {
  const {money, handsIn} = await holdingCash();
  await handsIn(35_000);

  await handsIn(1_660, 2);

  expect(await money.bag()).toMatchObject({heldCents: 0, shortCents: 0});
});

test('cash taken after a hand-in is no shortage, even if it syncs first', async () => {
  const {money, keeper, handsIn} = await holdingCash();
  await money.paid(1_000, daysAgo(1));

  const id = await handsIn(36_660);

  expect(await money.bag()).toMatchObject({heldCents: 1_000, shortCents: 0});
  expect(await keeper.record('cashHandIns', id)).toMatchObject({expectedCents: 36_660});
});

test('a payment that syncs after its cash was handed in evens the bag out', async () => {
  const {money, handsIn} = await holdingCash();
  await handsIn(37_660);

  await money.paid(1_000, daysAgo(4));

  expect(await money.bag()).toMatchObject({heldCents: 0, shortCents: 0});
});

test('voiding a payment that never was ends the shortage that it caused', async () => {
  const {money, manager, handsIn, paymentId} = await holdingCash();
  await handsIn(0);

  await manager.send('paymentVoid', {paymentId, reason: 'Entered twice'});

  expect(await money.bag()).toMatchObject({heldCents: 0, shortCents: 0});
});

test('a manager writes a shortage off, with a notice', async () => {
  const {money, handsIn, writesOff} = await holdingCash();
  await handsIn(35_000);

  await writesOff(1_660);

  expect(await money.bag()).toMatchObject({heldCents: 0, shortCents: 0});
  expect(await money.notices()).toEqual([{kind: 'cashWrittenOff', amountCents: 1_660}]);
});

test('a shortage is written off once', async () => {
  const {handsIn, writesOff} = await holdingCash();
  await handsIn(35_000);
  await writesOff(1_660);

  expect((await writesOff(1_660)).body).toMatchObject({code: 'writeOffTooLarge', shortCents: 0});
});

test('voiding a hand-in leaves the bag as the one before left it', async () => {
  const {money, manager, handsIn} = await holdingCash();
  await handsIn(35_000);
  await money.paid(1_000, daysAgo(2));
  const cashHandInId = await handsIn(99_000, 1);

  await manager.send('cashHandInVoid', {cashHandInId, reason: 'The wrong person'});

  expect(await money.bag()).toMatchObject({
    heldCents: 2_660,
    shortCents: 1_660,
    countedAt: daysAgo(3),
  });
});

test.each([
  ['keeper', 409],
  ['manager', 200],
])('a %s who counts their own cash is answered with %d', async (role, status) => {
  const {[role]: client} = await holdingCash();

  expect(
    (await client.attempt('cashHandIn', {holderId: client.userId, amountCents: 0})).status,
  ).toBe(status);
});

test('a driver’s phone gets nobody else’s cash', async () => {
  const {driver, handsIn} = await holdingCash();
  await handsIn(35_000);

  const {cashBags, cashHandIns} = await driver.books();

  expect([cashBags, cashHandIns]).toEqual([{}, {}]);
});

test('Collections shows what each person took, handed in and still holds', async () => {
  const {money, handsIn, holderId} = await holdingCash();
  await handsIn(35_000);

  const {rows} = await money.report('collections', dayOfAgo(0), dayOfAgo(7));

  expect(rows).toMatchObject([
    {id: holderId, cashCents: 36_660, handedInCents: 35_000, heldCents: 1_660},
  ]);
});
