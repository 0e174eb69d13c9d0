import {addDays, dayOf} from '@draybook/domain';
import {expect, test} from 'vitest';
import {newCrateTrade} from '../../../tests/support/crates';

const today = dayOf(new Date(), 'UTC');
const noon = daysAgo => `${addDays(today, -daysAgo)}T12:00:00.000Z`;
const lastWeek = `/reports/packaging-owed?from=${addDays(today, -9)}&to=${addDays(today, -3)}`;

test('10 crates of 20 at $0.08 and $1.50 are $31.00 owed to their supplier', async () => {
  const {yard, manager, brewery, types} = await newCrateTrade();
  await yard.receives(200, {at: noon(5)});

  const {rows} = await manager.call('GET', lastWeek);

  expect(rows).toEqual([
    {
      id: brewery,
      depositCents: 3_100,
      types: [
        {typeId: types.bottles, cameIn: 200, wentBack: 0, owed: 200, depositCents: 1_600},
        {typeId: types.crates, cameIn: 10, wentBack: 0, owed: 10, depositCents: 1_500},
      ],
    },
  ]);
});

test('a past day keeps its figure through later receipts, returns and statements', async () => {
  const {yard, manager} = await newCrateTrade();
  await yard.receives(200, {at: noon(12)});

  await yard.receives(100, {handedBack: {crates: 3}});
  await yard.sendsBack(20);
  await yard.agrees({crates: 99});

  expect((await manager.call('GET', lastWeek)).totals.depositCents).toBe(3_100);
});

test('a reversed receipt is left out, also of a day before its reversal', async () => {
  const {yard, dock, manager} = await newCrateTrade();

  await dock.reverses(await yard.receives(200, {handedBack: {crates: 3}, at: noon(5)}));

  expect((await manager.call('GET', lastWeek)).rows).toEqual([]);
});
