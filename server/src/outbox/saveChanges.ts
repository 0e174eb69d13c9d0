import {
  moveDocuments,
  postStock,
  tableNames,
  type Actor,
  type Changes,
  type TableName,
  type Tables,
} from '@draybook/domain';
import {setImmediate} from 'node:timers/promises';
import {registerBarcodes} from '../catalogue/barcodes';
import {addToDays} from '../reports/addToDays';
import {addToVanDays} from '../reports/addToVanDays';
import {saveLastDays} from '../sales/accountDays';
import {recountAccounts} from '../sales/recountAccounts';
import {moveStock} from '../stock/moveStock';
import {readStock} from '../stock/readStock';
import {publish, type Turn} from './companyTurn';
import {documentTables, numberDocuments} from './documentNumbers';
import {saveRows} from './saveRows';

function tablesIn(changes: Changes): TableName[] {
  return tableNames.filter(table => changes[table]?.length);
}

async function saveTables(turn: Turn, changes: Changes): Promise<void> {
  await Promise.all(tablesIn(changes).map(table => saveRows(turn, table, changes[table] ?? [])));
}

/** By id, the number of every document that is saved or moves stock. */
function numbersById(before: Tables, changes: Changes): Map<string, string> {
  const byId = new Map<string, string>();
  for (const table of documentTables) {
    for (const {id, number} of changes[table] ?? []) if (number) byId.set(id, number);
  }
  for (const {kind, documentId} of changes.stockMoves ?? []) {
    const number = byId.get(documentId) ?? before[moveDocuments[kind]][documentId]?.number;
    if (!number) throw new Error(`A move of the kind ${kind} names no document`);
    byId.set(documentId, number);
  }
  return byId;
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
  const [numbered, readings] = await Promise.all([
    numberDocuments(turn, decided),
    readStock(turn, decided, actor),
  ]);
  const numbers = numbersById(before, numbered.changes);
  const recounted = await recountAccounts(turn, numbered.changes, actor);
  const command = item && {
    commandId: item.id,
    digest: item.digest,
    subject: item.subject,
    answer: {id: item.id, number: numbered.lastNumber},
  };

  async function postAndSaveStock(): Promise<void> {
    const posted = postStock(recounted.changes, readings.levels, readings.ledger, actor);
    const {stock, stockCounts, notices} = posted;
    const tables = tablesIn(posted);
    await Promise.all([
      stock.length > 0 && moveStock(turn, posted, numbers),
      saveTables(turn, {stockCounts, notices}),
      addToVanDays(turn, posted, numbers, actor),
      publish(turn, stock.length > 0 ? [...tables, 'stock'] : tables, command),
    ]);
  }

  // Posting stock adds only to counts and notices, so the other rows go ahead, and PostgreSQL saves
  // them meanwhile. Any order would be right, since foreign keys are checked at commit.
  const settled = {...recounted.changes, stockCounts: [], notices: []};
  await Promise.all([
    saveTables(turn, settled),
    registerBarcodes(turn, settled.products ?? []),
    addToDays(turn, {before, recounted: recounted.storedReturns}, settled, actor.timeZone),
    saveLastDays(turn, settled.customerAccounts ?? [], actor.timeZone),
    setImmediate().then(postAndSaveStock),
  ]);
  return numbered.lastNumber;
}
