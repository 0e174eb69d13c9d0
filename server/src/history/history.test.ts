import {expect, test} from 'vitest';
import {newDock} from '../../../tests/support/dock';
import {PAGE_SIZE} from './paging';

test('pages follow each other, newest first, without a gap or a repeat', async () => {
  const {dock, keeper, lager} = await newDock();
  const made = [];
  while (made.length < PAGE_SIZE + 2) made.unshift(await dock.stocks(lager, 1));

  const first = await keeper.call('GET', '/history/receipts');
  const second = await keeper.call('GET', `/history/receipts?before=${first.next}`);

  expect([...first.rows, ...second.rows].map(row => row.id)).toEqual(made);
  expect(second.next).toBeNull();
});

test.each([
  ['its number', 'gr-0002', ['GR-0002']],
  ['its delivery note', 'dn-77', ['GR-0002']],
  ['a lot', 'l2641', ['GR-0002']],
  ['its supplier', 'harbour', ['GR-0002', 'GR-0001']],
  ['a wildcard, which is plain text', '%25', []],
])('receipts are searched by %s', async (_, search, numbers) => {
  const {dock, keeper, lager} = await newDock();
  await dock.stocks(lager, 1);
  await keeper.send('receipt', {
    purchaseOrderId: await dock.orders({[lager]: 1}),
    deliveryNote: 'DN-771',
    lines: [{productId: lager, qty: 1, lots: [{lot: 'L2641', bestBefore: null}]}],
  });

  const {rows} = await keeper.call('GET', `/history/receipts?search=${search}`);

  expect(rows.map(row => row.number)).toEqual(numbers);
});
