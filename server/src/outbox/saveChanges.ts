import {claimsOf, tableNames, type Actor, type Changes} from '@draybook/domain';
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

/** Gives each new document its number. Returns the last one given, and every document's by id. */
async function numberDocuments(
  turn: Turn,
  changes: Changes,
): Promise<{given: string | null; byId: Map<string, string>}> {
  let given: string | null = null;
  const byId = new Map<string, string>();
  for (const table of tableNames) {
    for (const row of changes[table] ?? []) {
      if (!('number' in row)) continue;
      if (row.number === null) given = row.number = await nextNumber(turn, table);
      byId.set(row.id, row.number);
    }
  }
  return {given, byId};
}

/** Writes what a rule decided: numbers its new documents, saves its rows and moves its stock. */
export async function saveChanges(turn: Turn, changes: Changes, actor: Actor): Promise<Saved> {
  const {products, stockMoves = []} = changes;
  const tables = tableNames.filter(table => changes[table]?.length);
  const [numbers] = await Promise.all([
    numberDocuments(turn, changes),
    checkStock(turn, claimsOf(changes)),
  ]);

  // One connection runs these in the order listed, which the foreign keys rely on.
  await Promise.all([
    ...tables.map(table => saveRows(turn, table, changes[table] ?? [])),
    products && registerBarcodes(turn, products),
    stockMoves.length > 0 && moveStock(turn, stockMoves, numbers.byId, actor),
    addToDays(turn, changes, actor.timeZone),
    addToVanDays(turn, changes, numbers.byId, actor),
  ]);
  return {tables: stockMoves.length > 0 ? [...tables, 'stock'] : tables, number: numbers.given};
}

/** Ends the turn of a write that doesn't come through the outbox. */
export async function saveAndPublish(turn: Turn, changes: Changes, actor: Actor): Promise<void> {
  await publish(turn, (await saveChanges(turn, changes, actor)).tables);
}
