import {balanceOf, sumOf} from '@draybook/domain';
import {afterAll, describe, expect, test} from 'vitest';
import {smallMonth} from '../../../tests/support/smallMonth';

/** For the tests that only read. */
const month = await smallMonth(afterAll);

describe('sales', () => {
  test('are signed orders net of returns, beside the period before', async () => {
    const {report} = month;

    expect((await report('sales-by-day')).totals).toMatchObject({
      orders: 4,
      returnedCents: 1_000,
      netCents: 2_000 + 4_000 + 3_000 - 1_000 + 1_200,
      beforeCents: 10_000,
    });
  });

  test('at 23:59 stay on the company’s day, before and after the change to summer time', async () => {
    const {report} = month;

    expect((await report('sales-by-day')).totals.days).toEqual([
      {day: '2026-03-31', value: 1_200},
      {day: '2026-03-10', value: -1_000},
      {day: '2026-03-09', value: 3_000},
      {day: '2026-03-08', value: 4_000},
      {day: '2026-03-07', value: 2_000},
    ]);
  });

  test('by product count units net of returns', async () => {
    const {report, lager, stout} = month;

    expect((await report('sales-by-product')).rows).toEqual([
      {id: lager, count: 25, netCents: 5_000, beforeCents: 10_000},
      {id: stout, count: 14, netCents: 4_200, beforeCents: 0},
    ]);
  });

  test('by customer leave out cancelled and unsigned orders', async () => {
    const {report, pantry, bar} = month;

    expect((await report('sales-by-customer')).rows).toEqual([
      {id: pantry, count: 2, netCents: 5_000, beforeCents: 10_000},
      {id: bar, count: 2, netCents: 4_200, beforeCents: 0},
    ]);
  });

  test('have one total in all three views', async () => {
    const {report} = month;

    const views = await Promise.all(
      ['day', 'product', 'customer'].map(by => report(`sales-by-${by}`)),
    );

    expect(views.map(({rows}) => sumOf(rows, row => row.netCents))).toEqual([9_200, 9_200, 9_200]);
  });

  test.each([
    ['2026-03-08', {kind: 'order', cents: 4_000}],
    ['2026-03-10', {kind: 'salesReturn', cents: -1_000}],
  ])('of %s have just the documents that make the day’s figure', async (day, document) => {
    const {report} = month;

    expect((await report('sales-documents', `day=${day}`)).rows).toMatchObject([document]);
  });
});

describe('receivables', () => {
  test('up to today equal the balances on the customers’ accounts', async () => {
    const {report, manager, pantry, bar} = month;
    const {customerAccounts} = await manager.books();

    const {rows} = await report('receivables', 'from=2026-04-02&to=2026-04-02');

    expect(
      rows.map(row => [row.id, row.balanceCents, balanceOf(customerAccounts[row.id])]),
    ).toEqual([
      [pantry, 10_800, 10_800],
      [bar, 2_200, 2_200],
    ]);
  });

  test('of a past period are aged as they stood on its last day', async () => {
    const {report, pantry, bar} = month;
    const nothing = {upTo7: 0, upTo30: 0, upTo60: 0, over60: 0, creditCents: 0};

    expect((await report('receivables')).rows).toEqual([
      {...nothing, id: pantry, balanceCents: 11_000, upTo30: 6_000, upTo60: 5_000},
      {...nothing, id: bar, balanceCents: 3_700, upTo7: 1_200, upTo30: 2_500},
    ]);
  });

  test('show money beyond every order as credit', async () => {
    const {report, trade, bar} = await smallMonth();
    await trade.collects(3_000, {customerId: bar});

    const {rows} = await report('receivables', 'from=2026-04-02&to=2026-04-02');

    expect(rows.at(-1)).toMatchObject({id: bar, balanceCents: -800, creditCents: 800});
  });

  test.each([
    ['on its due date', '2026-03-20', []],
    ['after it', '2026-03-21', [{dueDate: '2026-03-20', unpaidCents: 1_500}]],
    ['once it is paid', '2026-04-01', []],
  ])('list an IOU only while it is overdue: %s', async (_when, to, overdue) => {
    const {report} = month;

    expect((await report('overdue-ious', `from=2026-03-01&to=${to}`)).rows).toMatchObject(overdue);
  });
});

describe('collections', () => {
  test('are per person and method, without the voided payment', async () => {
    const {report, rep, driver} = month;

    expect((await report('collections')).rows).toMatchObject([
      {id: rep.userId, payments: 2, cashCents: 3_000, transferCents: 1_000, totalCents: 4_000},
      {id: driver.userId, payments: 1, cashCents: 500, transferCents: 0, totalCents: 500},
    ]);
  });

  test('of the 23-hour day end at its midnight', async () => {
    const {report, rep} = month;

    const {rows} = await report('payments', `from=2026-03-08&to=2026-03-08&userId=${rep.userId}`);

    expect(rows).toMatchObject([{kind: 'cash', cents: 3_000}]);
  });
});

describe('packaging', () => {
  test('is what was held on the last day, in pieces and deposit', async () => {
    const {report, pantry, crate} = month;

    expect((await report('packaging')).rows).toEqual([
      {
        id: pantry,
        depositCents: 510,
        types: [{typeId: crate, wentOut: 30, cameBack: 5 + 24, held: 51, depositCents: 510}],
      },
    ]);
  });

  test('comes back on the day of a recovery, once that is confirmed', async () => {
    const {report} = month;

    const {totals} = await report('packaging', 'from=2026-03-11&to=2026-03-14');

    expect(totals.days).toEqual([{day: '2026-03-12', value: -24}]);
  });
});

describe('arrivals', () => {
  test('count the order that never came, and no excess covers a shortage', async () => {
    const {report, supplier} = month;

    expect((await report('arrivals')).rows).toMatchObject([
      {
        id: supplier,
        arrivals: 2,
        ordered: 200,
        received: 140,
        filled: 130,
        short: 70,
        over: 10,
        refused: 5,
      },
    ]);
  });

  test('leave out the orders of other days', async () => {
    const {report} = month;

    const {totals} = await report('arrivals', 'from=2026-03-15&to=2026-03-31');

    expect(totals).toMatchObject({arrivals: 0, ordered: 50, short: 50});
  });

  test('over a year have the fill rate of the supplier’s page', async () => {
    const {report, manager, supplier} = month;

    const {totals} = await report('arrivals', 'from=2025-04-03&to=2026-04-02');

    expect(totals).toMatchObject(await manager.call('GET', `/suppliers/${supplier}/fill-rate`));
  });
});

test('the overview has the totals of the five reports', async () => {
  const {report} = month;

  expect(await report('overview')).toMatchObject({
    sales: {netCents: 9_200},
    vans: {flaggedVans: 0},
    receivables: {balanceCents: 14_700},
    packaging: {depositCents: 510},
    arrivals: {ordered: 200, filled: 130},
  });
});
