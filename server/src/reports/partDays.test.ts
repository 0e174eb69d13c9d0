import {addDays, dayOf, wholeDaysOf} from '@draybook/domain';
import {expect, test} from 'vitest';
import {newTrade} from '../../../tests/support/trade';

async function weekWithASaleToday(view) {
  const {trade, manager} = await newTrade();
  await trade.delivers(10);
  const today = dayOf(new Date(), 'UTC');
  return manager.call('GET', `/reports/sales-by-${view}?from=${addDays(today, -6)}&to=${today}`);
}

test("a week's verdict leaves today out", async () => {
  const {totals} = await weekWithASaleToday('day');

  expect(totals.netCents).toBe(2_000);
  expect(wholeDaysOf(totals, totals.today).netCents).toBe(0);
});

test.each(['product', 'customer'])("a %s's verdict leaves today out", async view => {
  const {rows, rowsOfToday} = await weekWithASaleToday(view);

  expect(wholeDaysOf(rows[0], rowsOfToday[0]).netCents).toBe(0);
});

test('today alone leaves nothing to compare with', () => {
  const morning = {netCents: 600, beforeCents: 10_000};

  expect(wholeDaysOf(morning, morning).beforeCents).toBe(0);
});
