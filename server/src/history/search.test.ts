import {beforeAll, describe, expect, test} from 'vitest';
import {newDock} from '../../../tests/support/dock';
import {deli} from '../../../tests/support/stores';
import {newTrade} from '../../../tests/support/trade';

async function numbersFound(client, table, typed) {
  const {rows} = await client.call('GET', `/history/${table}?search=${encodeURIComponent(typed)}`);
  return rows.map(row => row.number);
}

describe('orders are searched', () => {
  let manager;

  beforeAll(async () => {
    const company = await newTrade();
    manager = company.manager;
    const store = {...deli, name: 'Willow Café', phone: '+1 202 555 0001', approve: true};
    await company.trade.orders(1);
    await company.trade.orders(1, {customerId: await manager.send('customer', store)});
  });

  test.each([
    ['without accents', 'cafe', ['SO-0002']],
    ['in capitals with accents', 'CAFÉ', ['SO-0002']],
    ['by words in any order', 'cafe willow', ['SO-0002']],
    ['by every word', 'cafe pantry', []],
    ['by a phone number, however it is written', '(202) 555-0001', ['SO-0002']],
    ['by a whole number', 'so-0001', ['SO-0001']],
    ["by a number's digits, which are not a phone's", '0001', ['SO-0001']],
    ['by the start of a number', 'SO-00', ['SO-0002', 'SO-0001']],
  ])('%s', async (_, typed, numbers) => {
    expect(await numbersFound(manager, 'orders', typed)).toEqual(numbers);
  });
});

test('a UPC that is typed as 13 digits finds the orders of its product', async () => {
  const {dock, manager, lager, stout} = await newDock();
  await manager.send('product', {id: stout, barcode: '036000291452'});
  await dock.orders({[lager]: 1});
  await dock.orders({[stout]: 1});

  expect(await numbersFound(manager, 'purchaseOrders', '0036000291452')).toEqual(['PO-0002']);
});
