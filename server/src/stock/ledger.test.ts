import {expect, test} from 'vitest';
import {newTrade} from '../../../tests/support/trade';
import {PAGE_SIZE} from '../history/paging';

async function movesSeenBy(client, query) {
  return (await client.call('GET', `/stock/moves?${new URLSearchParams(query)}`)).rows;
}

test('a movement names its store or supplier, and what it left in stock', async () => {
  const {trade, ledgerOf, lager} = await newTrade({inStock: 100});

  await trade.delivers(30);

  expect(await ledgerOf(lager)).toMatchObject([
    {qty: -30, balance: 70, party: 'Corner Pantry'},
    {qty: 100, balance: 100, party: 'Harbour Brewing'},
  ]);
});

test("one warehouse's movements have that warehouse's balance", async () => {
  const {trade, keeper, lager: productId, van: warehouseId} = await newTrade({inStock: 100});
  await trade.loadsVan(40);
  await trade.sellsFromVan(15);

  const moves = await movesSeenBy(keeper, {productId, warehouseId});

  expect(moves.map(move => move.balance)).toEqual([25, 40]);
});

test('the balance runs on from page to page', async () => {
  const {dock, ledgerOf, stout} = await newTrade();
  const balances = Array.from({length: PAGE_SIZE + 2}, (_, index) => index + 1);
  await Promise.all(balances.map(() => dock.stocks(stout, 1)));

  const moves = await ledgerOf(stout);

  expect(moves.map(move => move.balance)).toEqual(balances.reverse());
});

test('a rep is not told the supplier', async () => {
  const {rep, lager: productId} = await newTrade();

  expect(await movesSeenBy(rep, {productId})).toMatchObject([{party: null}]);
});
