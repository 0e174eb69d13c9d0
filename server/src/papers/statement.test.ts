import {expect, test} from 'vitest';
import {paperOf} from '../../../tests/support/downloads';
import {dayOfAgo, daysAgo, newLedger} from '../../../tests/support/money';

/** A store that has been delivered to, has paid and has returned goods, over 70 days. */
async function storeWithHistory() {
  const company = await newLedger();
  const {money, rep, store} = company;
  await money.delivered(50, daysAgo(70));
  await money.delivered(10, daysAgo(20));
  const payment = await money.paid(3_000, daysAgo(15));
  await money.returned(2, daysAgo(12));
  await money.delivered(5, daysAgo(2));
  const statement = (from, to) =>
    paperOf(rep, 'customers', store, `from=${dayOfAgo(from)}&to=${dayOfAgo(to)}`);
  return {...company, payment, statement};
}

test('a statement runs from its opening balance through each document of the period', async () => {
  const {statement} = await storeWithHistory();

  const paper = (await statement(30, 10)).replace(/\w+ \d+, \d{4} \| /g, '');

  expect(paper).toContain(
    [
      'Opening balance | $100.00',
      'SO-0002 | Delivery | $20.00 | $120.00',
      'PAY-0001 | Payment · Cash | $30.00 | $90.00',
      'SR-0001 | Return | $4.00 | $86.00',
      'Closing balance | $86.00',
    ].join(' | '),
  );
});

test('debts have the age that they had on its last day', async () => {
  const {statement} = await storeWithHistory();

  expect(await statement(30, 10)).toContain('$0.00 | $20.00 | $66.00 | $0.00');
});

test('packaging is what the store held on its last day', async () => {
  const {statement, money, crate} = await storeWithHistory();
  await money.adjusts(0, {packaging: [{typeId: crate, qty: 7}]});

  expect(await statement(30, 10)).toContain('Crate | 58 | $0.10 | $5.80');
});

test('a void payment and an unsigned order are left out', async () => {
  const {statement, trade, manager, payment} = await storeWithHistory();
  await manager.send('paymentVoid', {paymentId: payment, reason: 'Wrong store'});
  await trade.orders(1);

  const numbers = (await statement(90, 0)).match(/[A-Z]+-\d{4}/g);

  expect(numbers).toEqual(['SO-0001', 'SO-0002', 'SR-0001', 'SO-0003']);
});

test('an adjustment counts on its own day, and not when it was entered', async () => {
  const {statement, money} = await storeWithHistory();
  await money.adjusts(500, {day: dayOfAgo(25)});

  expect(await statement(30, 10)).toContain('Adjustment | A wrong price | $5.00 | $105.00');
});

test('without a first day, a statement starts with the month', async () => {
  const {rep, store} = await newLedger();

  expect(await paperOf(rep, 'customers', store, 'to=2020-03-17')).toContain(
    'Mar 1, 2020 – Mar 17, 2020',
  );
});

test('a period that ends before it starts is refused', async () => {
  const {rep, store} = await newLedger();

  const answer = await rep.request(
    'GET',
    `/papers/customers/${store}?from=2020-03-02&to=2020-03-01`,
  );

  expect(answer).toMatchObject({status: 400, body: {fields: [{problem: 'endsBeforeStart'}]}});
});
