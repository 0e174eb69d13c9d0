import {
  moveDocuments,
  postStock,
  tableNames,
  type Actor,
  type Changes,
  type Document,
  type Tables,
} from '@draybook/domain';
import {registerBarcodes} from '../catalogue/barcodes';
import type {SyncedTable} from '../database/schema';
import {addToDays} from '../reports/addToDays';
import {addToVanDays} from '../reports/addToVanDays';
import {saveLastDays} from '../sales/accountDays';
import {recountAccounts} from '../sales/recountAccounts';
import {moveStock} from '../stock/moveStock';
import {readStock} from '../stock/readStock';
import {publish, type Turn} from './companyTurn';
import {documentTables, nextNumbers} from './documentNumbers';
import {saveRows} from './saveRows';

/**
 * Gives each new document its number. Returns the last one given and, by id, that of every document
 * which is saved or moves stock.
 */
async function numberDocuments(
  turn: Turn,
  before: Tables,
  changes: Changes,
): Promise<{given: string | null; byId: Map<string, string>}> {
  let given: string | null = null;
  const byId = new Map<string, string>();
  for (const table of documentTables) {
    const rows: Document[] = changes[table] ?? [];
    const fresh = rows.filter(row => row.number === null);
    const numbers = fresh.length > 0 ? await nextNumbers(turn, table, fresh.length) : [];
    for (const [place, row] of fresh.entries()) given = row.number = numbers[place] ?? null;
    for (const {id, number} of rows) if (number) byId.set(id, number);
  }
  for (const {kind, documentId} of changes.stockMoves ?? []) {
    const number = byId.get(documentId) ?? before[moveDocuments[kind]][documentId]?.number;
    if (!number) throw new Error(`A move of the kind ${kind} names no document`);
    byId.set(documentId, number);
  }
  return {given, byId};
}

/**
 * Ends a turn with what a rule decided: numbers its new documents, saves its rows and moves its
 * stock. An outbox item's answer is stored too. Returns the new document's number, if there is one.
 */
export async function saveChanges(
  turn: Turn,
  before: Tables,
  decided: Changes,
  actor: Actor,
  item?: {id: string; digest: string; subject: string},
): Promise<string | null> {
  const [numbers, readings] = await Promise.all([
    numberDocuments(turn, before, decided),
    readStock(turn, decided, actor),
  ]);
  const recounted = await recountAccounts(turn, decided, actor);
  const changes = postStock(recounted.changes, readings.levels, readings.ledger, actor);
  const {products = [], stock} = changes;
  const tables = tableNames.filter(table => changes[table]?.length);
  const written: SyncedTable[] = stock.length > 0 ? [...tables, 'stock'] : tables;
  const command = item && {
    commandId: item.id,
    digest: item.digest,
    subject: item.subject,
    answer: {id: item.id, number: numbers.given},
  };

  // These go out in one round trip. Their order is free, since foreign keys are checked at commit.
  await Promise.all([
    stock.length > 0 && moveStock(turn, changes, numbers.byId),
    ...tables.map(table => saveRows(turn, table, changes[table] ?? [])),
    registerBarcodes(turn, products),
    addToDays(turn, {before, recounted: recounted.storedReturns}, changes, actor.timeZone),
    saveLastDays(turn, changes.customerAccounts ?? [], actor.timeZone),
    addToVanDays(turn, changes, numbers.byId, actor),
    publish(turn, written, command),
  ]);
  return numbers.given;
}
