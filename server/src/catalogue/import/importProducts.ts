import {
  editedProduct,
  importOutcomes,
  unmappedFields,
  type ColumnMapping,
  type ImportCounts,
  type ImportedProduct,
  type ImportPreview,
} from '@draybook/domain';
import {actorOf, type Caller} from '../../accounts/caller';
import type {Database} from '../../database/schema';
import {selectRows} from '../../database/selectRows';
import {HttpProblem} from '../../http/problems';
import {BookReader} from '../../outbox/BookReader';
import {inTurn} from '../../outbox/companyTurn';
import {saveChanges} from '../../outbox/saveChanges';
import type {Services} from '../../services';
import {everyRow} from '../../sync/conditions';
import {mapColumns} from './header';
import {
  countsOf,
  planImport,
  withOutcome,
  type ImportPlan,
  type PlannedProduct,
} from './planImport';
import {readPriceList, type PriceList} from './priceList';
import type {Table} from './readTable';
import {cellAt, TOP_ROWS} from './sheet';

const SAMPLES_PER_COLUMN = 2;

async function planFor(db: Database, orgId: string, list: PriceList): Promise<ImportPlan> {
  return planImport(list, await selectRows(db, orgId, 'products', everyRow));
}

function samplesOf({columns, rows}: Table): string[][] {
  return columns.map((_, index) => {
    const values = rows.slice(0, TOP_ROWS).map(row => String(cellAt(row, index)));
    return [...new Set(values)].filter(Boolean).slice(0, SAMPLES_PER_COLUMN);
  });
}

function previewOf({before, payload, outcome, changed}: PlannedProduct): ImportedProduct {
  if (outcome !== 'updated') return {...payload, outcome};
  return {...payload, outcome, changed, oldPriceCents: before?.priceCents};
}

export async function previewImport(
  {db}: Services,
  {orgId}: Caller,
  table: Table,
  {limit, ...chosen}: ColumnMapping & {limit?: number},
): Promise<ImportPreview> {
  const mapping = mapColumns(table.columns, chosen);
  const plan = await planFor(db, orgId, readPriceList(table, mapping));
  const listed = importOutcomes.flatMap(outcome => withOutcome(plan, outcome).slice(0, limit));
  return {
    columns: table.columns,
    samples: samplesOf(table),
    mapping,
    counts: countsOf(plan),
    products: listed.map(previewOf),
    problems: plan.problems.slice(0, limit),
    warnings: plan.warnings.slice(0, limit),
  };
}

function changing(plan: ImportPlan): PlannedProduct[] {
  return plan.products.filter(product => product.outcome !== 'unchanged');
}

export async function importProducts(
  {db, clock}: Services,
  caller: Caller,
  table: Table,
  chosen: ColumnMapping,
): Promise<ImportCounts> {
  const {columns} = table;
  const mapping = mapColumns(columns, chosen);
  const [unmapped] = unmappedFields(mapping);
  if (unmapped) {
    throw new HttpProblem(400, 'invalid', `Name the column that holds the ${unmapped}.`, {columns});
  }
  const list = readPriceList(table, mapping);

  // Taking the turn would raise the company's version, also with nothing to write.
  const forecast = await planFor(db, caller.orgId, list);
  if (changing(forecast).length === 0) return countsOf(forecast);

  return inTurn(db, caller.orgId, async turn => {
    const read = new BookReader(turn.db, turn.orgId);
    const plan = planImport(list, await read.where('products', everyRow));
    const actor = actorOf(caller, clock());
    const products = changing(plan).map(({before, payload}) =>
      editedProduct(before, payload, actor.at),
    );
    await saveChanges(turn, read.books, {products}, actor);
    return countsOf(plan);
  });
}
