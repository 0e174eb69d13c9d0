import {describe, expect, test} from 'vitest';
import {newCrateTrade} from '../../../tests/support/crates';
import {moment} from '../../../tests/support/moment';

test('the empties that come off a van are in the warehouse, and missing ones are not', async () => {
  const {yard, counts} = await newCrateTrade();

  await yard.unloads({crates: 8}, {empties: counts({crates: 7}), rest: 'missing'});

  expect(await yard.held()).toEqual({crates: 7});
});

test('a warehouse that holds empties cannot be archived', async () => {
  const {yard, manager} = await newCrateTrade();
  const id = await manager.send('warehouse', {name: 'Depot', type: 'fixed'});
  await yard.recovers({crates: 1}, {warehouseId: id});

  const {body} = await manager.attempt('warehouse', {id, archived: true});

  expect(body).toMatchObject({code: 'warehouseNotEmpty'});
});

describe('a recovery without a van', () => {
  test('goes to the only warehouse', async () => {
    const {yard} = await newCrateTrade();

    await yard.recovers({crates: 3});

    expect(await yard.held()).toEqual({crates: 3});
  });

  test('goes to the warehouse that it names', async () => {
    const {yard, manager} = await newCrateTrade();
    const depot = await manager.send('warehouse', {name: 'Depot', type: 'fixed'});

    await yard.recovers({crates: 3}, {warehouseId: depot});

    expect([await yard.held(), await yard.held(depot)]).toEqual([{}, {crates: 3}]);
  });

  test('leaves again when it is rejected', async () => {
    const {yard, trade} = await newCrateTrade();

    await trade.rejects(await yard.recovers({crates: 3}));

    expect(await yard.held()).toEqual({});
  });

  test('is voided and entered again without undoing a count in between', async () => {
    const {yard, trade, manager} = await newCrateTrade();
    const recoveryId = await yard.recovers({crates: 30});
    await trade.approves(recoveryId);
    const count = await yard.counts({crates: 3});

    await manager.send('recoveryVoid', {recoveryId, reason: 'A slip'});
    await yard.recovers({crates: 3}, {replacesId: recoveryId}, manager);

    expect(await yard.held()).toEqual({crates: 3});
    expect((await manager.record('emptiesCounts', count)).lines).toMatchObject([{qtyBooked: 3}]);
  });
});

describe('a count', () => {
  test('sets the types that it names, and leaves the others', async () => {
    const {yard} = await newCrateTrade();
    await yard.unloads({bottles: 100, crates: 8});

    await yard.counts({crates: 6});

    expect(await yard.held()).toEqual({bottles: 100, crates: 6});
  });

  test('that syncs late keeps what came and went after it', async () => {
    const {yard} = await newCrateTrade();
    const countedAt = await moment();
    await yard.unloads({crates: 8});
    await yard.recovers({crates: 1});
    await yard.receives(20, {handedBack: {crates: 30}});

    await yard.counts({crates: 40}, countedAt);

    expect(await yard.held()).toEqual({crates: 19});
  });

  test.each(['abc', 'acb', 'bac', 'bca', 'cab', 'cba'])(
    'of 40, a hand-back of 30 and a count of 9 show one crate lost, synced as %s',
    async order => {
      const {yard, keeper} = await newCrateTrade();
      const [first, second, third] = [await moment(), await moment(), await moment()];
      const work = {
        a: () => yard.counts({crates: 40}, first),
        b: () => yard.receives(20, {handedBack: {crates: 30}, at: second}),
        c: () => yard.counts({crates: 9}, third),
      };

      const ids = new Map();
      for (const name of order) ids.set(name, await work[name]());

      expect(await yard.held()).toEqual({crates: 9});
      const last = await keeper.record('emptiesCounts', ids.get('c'));
      expect(last.lines).toMatchObject([{qty: 9, qtyBooked: 10}]);
    },
  );
});
