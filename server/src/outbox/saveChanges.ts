import {
  claimsOf,
  tableNames,
  type Actor,
  type Changes,
  type Rows,
  type TableName,
} from '@draybook/domain';
import {registerBarcodes} from '../catalogue/barcodes';
import type {SyncedTable} from '../database/schema';
import {addToDays} from '../reports/addToDays';
import {addToVanDays} from '../reports/addToVanDays';
import {checkStock} from '../stock/checkStock';
import {moveStock} from '../stock/moveStock';
import {publish, type Turn} from './companyTurn';
import {nextNumber} from './documentNumbers';
import {saveRows} from './saveRows';

export type Saved = {
  tables: SyncedTable[];
  /** The number of the document that was made, if one was. */
  number: string | null;
};

/** Writes what a rule decided: numbers its new documents, saves its rows and moves its stock. */
export async function saveChanges(turn: Turn, changes: Changes, actor: Actor): Promise<Saved> {
  await checkStock(turn, claimsOf(changes));
  const saved: Saved = {tables: [], number: null};
  const numbers = new Map<string, string>();

  for (const table of tableNames) {
    const rows: Rows[TableName][] = changes[table] ?? [];
    if (rows.length === 0) continue;
    for (const row of rows) {
      if (!('number' in row)) continue;
      if (row.number === null) saved.number = row.number = await nextNumber(turn, table);
      numbers.set(row.id, row.number);
    }
    await saveRows(turn, table, rows);
    saved.tables.push(table);
  }

  if (changes.products) await registerBarcodes(turn, changes.products);
  if (changes.stockMoves?.length) {
    await moveStock(turn, changes.stockMoves, numbers, actor);
    saved.tables.push('stock');
  }
  await addToDays(turn, changes, actor.timeZone);
  await addToVanDays(turn, changes, numbers, actor);
  return saved;
}

/** Ends the turn of a write that doesn't come through the outbox. */
export async function saveAndPublish(turn: Turn, changes: Changes, actor: Actor): Promise<void> {
  await publish(turn, (await saveChanges(turn, changes, actor)).tables);
}
