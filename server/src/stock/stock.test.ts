import {expect, test} from 'vitest';
import {newDock} from '../../../tests/support/dock';
import {ownServer} from '../../../tests/support/ownServer';

test('the database itself refuses stock below 0', async () => {
  const {db} = await ownServer();
  const {dock, orgId, lager} = await newDock();
  await dock.stocks(lager, 5);

  const update = db.updateTable('stock').set({qty: -1}).where('orgId', '=', orgId).execute();

  await expect(update).rejects.toThrow('check constraint');
});

test('the ledger cannot be edited', async () => {
  const {db} = await ownServer();

  await expect(db.updateTable('stockMoves').set({qty: 1}).execute()).rejects.toThrow('append-only');
});

test('a driver has one van', async () => {
  const {manager, driver} = await newDock();
  await manager.send('warehouse', {name: 'Van 1', type: 'van', driverId: driver.userId});

  const answer = await manager.attempt('warehouse', {
    name: 'Van 2',
    type: 'van',
    driverId: driver.userId,
  });

  expect(answer.body).toMatchObject({code: 'driverHasVan', name: 'Van 1'});
});

test('only a driver can be linked to a van', async () => {
  const {manager, rep} = await newDock();

  const answer = await manager.attempt('warehouse', {
    name: 'Van',
    type: 'van',
    driverId: rep.userId,
  });

  expect(answer.body.code).toBe('notADriver');
});

test('a fixed warehouse cannot become a van', async () => {
  const {manager, warehouse} = await newDock();

  const answer = await manager.attempt('warehouse', {id: warehouse, name: 'Van', type: 'van'});

  expect(answer.body.code).toBe('warehouseTypeIsSet');
});
