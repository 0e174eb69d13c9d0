import {importKinds} from '@draybook/domain';
import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {emptyCompany} from '../../../tests/support/company';
import {ownDatabase, ownServer} from '../../../tests/support/ownServer';
import {lines, uploadsOf} from './testFiles';

const manyRows = (header, row) => lines(header, ...Array.from({length: 1_001}, (_, n) => row(n)));

test('a large import brings up to date the statistics of each table that its keys point to', async () => {
  const {url, db} = await ownServer({databaseUrl: await ownDatabase()});
  const {manager} = await emptyCompany({serverUrl: url});
  await manager.send('warehouse', {name: 'Main', type: 'fixed'});
  const files = {
    products: manyRows('Name,Barcode,Price,Supplier', n => `Drink ${n},D-${n},1,Brewery ${n}`),
    customers: manyRows('Name,Route,Opening balance', n => `Store ${n},Route ${n},50`),
    stock: manyRows('Barcode,Quantity', n => `D-${n},48`),
  };

  for (const kind of importKinds) await uploadsOf(kind).importFile(manager, files[kind]);

  const {rows} = await sql<{
    relname: string;
  }>`select relname from pg_stat_user_tables where analyze_count > 0`.execute(db);
  expect(rows.map(row => row.relname)).toEqual(
    expect.arrayContaining(['products', 'suppliers', 'customers', 'routes', 'stock']),
  );
});
