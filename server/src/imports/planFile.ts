import {
  groupBy,
  importOutcomes,
  sumOf,
  unmappedGroups,
  type CellFault,
  type ColumnMapping,
  type ImportCounts,
  type ImportField,
  type ImportKind,
  type ImportPreview,
  type ImportQuestion,
  type RowProblem,
} from '@draybook/domain';
import {HttpProblem} from '../http/problems';
import {mapColumns} from './columns/mapColumns';
import {planCustomers} from './customers/planCustomers';
import {readTable, type Table} from './files/readTable';
import {cellAt, TOP_ROWS} from './files/sheet';
import {Line} from './Line';
import type {Known, Plan, PlanContext} from './Plan';
import {pagesOf} from './process/changePages';
import type {Job, Results} from './process/messages';
import {planProducts} from './products/planProducts';
import {planStock} from './stock/planStock';

type PlannedFile = Plan & Pick<ImportPreview, 'mapping' | 'problems' | 'warnings'> & {table: Table};

const SAMPLES_PER_COLUMN = 2;

const planners: Record<ImportKind, (lines: Line[], context: PlanContext) => Plan> = {
  products: planProducts,
  customers: planCustomers,
  stock: planStock,
};

/** Where an unquoted "1,45" most likely spilt into the next cell, to be read as 1. */
const likelySpilt: Record<ImportKind, ImportField> = {
  products: 'price',
  customers: 'name',
  stock: 'qty',
};

const questionBehind: Partial<Record<CellFault['reason'], ImportQuestion>> = {
  ambiguousAmount: 'decimalMark',
  ambiguousDate: 'dateOrder',
  nameExists: 'knownNames',
};

function linesOf({columns, rows}: Table, mapping: ColumnMapping, kind: ImportKind): Line[] {
  const places = new Map(
    Object.entries(mapping).map(([field, name]) => [field, columns.indexOf(name)]),
  );
  return rows.map(row => {
    const line = new Line(row, places);
    if (row.hasExtraCells) line.skip(likelySpilt[kind], {reason: 'extraCells'});
    return line;
  });
}

async function planFile(
  {kind, bytes, choices, actor, decimals}: Job,
  known: Known,
): Promise<PlannedFile> {
  const table = await readTable(bytes, kind, choices);
  const mapping = mapColumns(kind, table.columns, choices);
  const unmapped = unmappedGroups(kind, mapping).map(([field]): RowProblem => ({
    row: table.headerRow,
    name: '',
    field,
    value: '',
    reason: 'noColumn',
  }));
  const lines = unmapped.length > 0 ? [] : linesOf(table, mapping, kind);
  const whole = lines.filter(line => !line.problem);
  const plan = planners[kind](whole, {
    ...known,
    columns: table.columns,
    mapping,
    options: choices,
    actor,
    decimals,
  });
  return {
    ...plan,
    table,
    mapping,
    problems: [...unmapped, ...lines.flatMap(line => line.problem ?? [])],
    warnings: lines.flatMap(line => (line.problem ? [] : line.warnings)),
  };
}

function countsOf({entries, problems, warnings}: PlannedFile): ImportCounts {
  const counts = {created: 0, updated: 0, unchanged: 0};
  for (const {outcome} of entries) counts[outcome] += 1;
  return {...counts, problems: problems.length, warnings: warnings.length};
}

function samplesOf({columns, rows}: Table): string[][] {
  return columns.map((_, index) => {
    const values = rows.slice(0, TOP_ROWS).map(row => String(cellAt(row, index)));
    return [...new Set(values)].filter(Boolean).slice(0, SAMPLES_PER_COLUMN);
  });
}

export async function previewOf(job: Job, known: Known): Promise<Results['preview']> {
  const planned = await planFile(job, known);
  const {table, mapping, entries, changes, problems, warnings} = planned;
  const {limit} = job.choices;
  const byOutcome = groupBy(entries, entry => entry.outcome);
  const namesOf = (rows: {name: string}[] = []): string[] => rows.map(row => row.name);
  const preview: ImportPreview = {
    sheets: table.sheets,
    columns: table.columns,
    samples: samplesOf(table),
    mapping,
    questions: [
      ...new Set([...problems, ...warnings].flatMap(({reason}) => questionBehind[reason] ?? [])),
    ],
    counts: countsOf(planned),
    [job.kind]: importOutcomes.flatMap(outcome => byOutcome.get(outcome)?.slice(0, limit) ?? []),
    alsoAdded: {
      suppliers: namesOf(changes.suppliers),
      packagingTypes: namesOf(changes.packagingTypes),
      priceLists: namesOf(changes.priceLists),
      routes: namesOf(changes.routes?.filter(route => !known.books.routes[route.id])),
    },
    openingCents: sumOf(entries, entry => ('openingCents' in entry ? entry.openingCents : 0)),
    problems: problems.slice(0, limit),
    warnings: warnings.slice(0, limit),
  };
  return Buffer.from(JSON.stringify(preview));
}

export async function writesOf(job: Job, known: Known): Promise<Results['writes']> {
  const planned = await planFile(job, known);
  const {table, mapping, changes, stockCounts} = planned;
  const [unmapped] = unmappedGroups(job.kind, mapping);
  if (unmapped) {
    const message = `Name the column that holds the ${unmapped.join(' or the ')}.`;
    throw new HttpProblem(400, 'invalid', message, {columns: table.columns});
  }
  return {changePages: pagesOf(changes), stockCounts, counts: countsOf(planned)};
}
