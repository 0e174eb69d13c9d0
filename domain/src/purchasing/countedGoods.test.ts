import fc from 'fast-check';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {countedOf, receivedOf, withLotRefused} from './countedGoods';
import {receiptPayload} from './receipt';

const lotOf = (lot, bestBefore, qty) => ({lot, bestBefore, qty, qtyRefused: 0});
const [newer, older] = [lotOf('L2', '2031-01-31', 24), lotOf('L1', '2030-01-31', 24)];
const line = more => ({qty: 48, qtyRefused: 0, refusedReason: 'broken', lots: [], ...more});

test('refused goods come off what was counted', () => {
  expect(receivedOf(line({qtyRefused: 3}))).toMatchObject({qty: 45, qtyRefused: 3});
});

test('a refused lot leaves the other whole', () => {
  const {qty, lots} = receivedOf(withLotRefused(line({lots: [newer, older]}), 0, 24));

  expect([qty, lots]).toMatchObject([24, [{qty: 0, qtyRefused: 24}, {qty: 24}]]);
});

test('refused goods that were given no lot are of the oldest', () => {
  expect(receivedOf(line({qtyRefused: 3, lots: [newer, older]})).lots).toMatchObject([
    {qty: 24},
    {qty: 21},
  ]);
});

test('a lot with no quantity is posted with none', () => {
  expect(receivedOf(line({lots: [lotOf('L1', null, null)]})).lots).toEqual([
    {lot: 'L1', bestBefore: null},
  ]);
});

const qty = fc.nat(60);
const anyLine = fc.record({
  qty: qty.map(n => n + 1),
  qtyRefused: qty,
  refusedReason: fc.constantFrom('broken', 'expired'),
  lots: fc.array(
    fc.record({
      lot: fc.constant('L'),
      bestBefore: fc.constant(null),
      qty: fc.option(qty),
      qtyRefused: qty,
    }),
    {maxLength: 4},
  ),
});

test('whatever is typed on a line can be posted, and opens again as it was posted', () => {
  const id = randomUUID();
  const holds = fc.property(anyLine, typed => {
    const {lines} = receiptPayload.parse({
      id,
      purchaseOrderId: id,
      lines: [{productId: id, ...receivedOf(typed)}],
    });

    expect(receivedOf(countedOf(lines[0]))).toEqual(receivedOf(typed));
  });
  fc.assert(holds, {seed: 1, numRuns: 2_000});
});
