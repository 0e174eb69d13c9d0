import type {
  Dated,
  Document,
  DocumentTable,
  Rows,
  TableName,
  TableOf,
  TypeCount,
} from '@draybook/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Fields} from '../database/fields';
import {wireRow} from '../database/wireRow';
import {during, onDays, rowsOf, type Scope} from '../reports/scope';
import {sharing} from '../sync/access';
import type {Condition} from '../sync/Sharing';

/** Other requests wait while a page is written. */
const PAGE_ROWS = 200;

/** Rows, a page at a time. */
export type Source<Row> = (scope: Scope) => AsyncIterable<Row[]>;

type FieldOf<Table extends TableName> = keyof Rows[Table] & string;
type EntryOf<List> = List extends readonly (infer Entry)[] ? Entry : never;

/** The query has one column of JSON, named `row`. */
export function queried<Row>(queryFor: (scope: Scope) => RawBuilder<unknown>): Source<Row> {
  return async function* (scope) {
    const nextPage = sql<{row: Row}>`fetch ${sql.lit(PAGE_ROWS)} from exported`;
    await sql`declare exported no scroll cursor for ${queryFor(scope)}`.execute(scope.db);
    for (let page; (page = await rowsOf(scope, nextPage)).length > 0;) {
      yield page.map(({row}) => row);
    }
    await sql`close exported`.execute(scope.db);
  };
}

/** A document goes by the day that it names, or else was made on. An order also by its sign-off. */
function inPeriod(scope: Scope, table: TableName): Condition {
  if (table === 'adjustments' || table === 'supplierInvoices') return onDays(scope);
  if (table !== 'orders' && table !== 'deliveries') return during(scope, 'createdAt');
  return sql`(${during(scope, 'createdAt')} or ${during(scope, 'signedAt')})`;
}

export function allOf<Table extends TableName>(
  table: Table,
  order: FieldOf<Table>,
): Source<Rows[Table]> {
  return queried(
    ({orgId}) => sql`
      select ${wireRow(sharing[table].fields)} as row from ${sql.table(table)}
      where org_id = ${orgId} order by ${sql.ref(order)}, id`,
  );
}

/** The period's records without their `lines`, and with the number of each document that they link to. */
export function documents<Table extends TableOf<Dated>, Link extends FieldOf<Table> = never>(
  table: Table,
  links?: Record<Link, DocumentTable>,
): Source<Omit<Rows[Table], 'lines'> & {numbers: Record<Link, string | null>}> {
  const numbers = Object.entries<DocumentTable>(links ?? {}).map(
    ([field, other]) => sql`${sql.lit(field)}, ${numberIn(other, `own.${field}`)}`,
  );
  return queried(
    scope => sql`
      select ${wireRow(sharing[table].fields, ['lines'])}::jsonb
        || jsonb_build_object('numbers', jsonb_build_object(${sql.join(numbers)})) as row
      from ${sql.table(table)} as own where ${inPeriod(scope, table)} order by created_at, id`,
  );
}

/** The number of the document that a column of the row `own` names. */
export function numberIn(table: DocumentTable, column: string): RawBuilder<string> {
  return sql`(select number from ${sql.table(table)} where org_id = own.org_id and id = ${sql.ref(column)})`;
}

export type OnDocument<Line, Head = object> = {
  document: Pick<Document, 'number' | 'createdAt'> & Head;
  line: Line;
};

/** Each entry of a list on the period's documents, with some fields of its document. */
export function linesOf<
  Table extends DocumentTable,
  List extends FieldOf<Table>,
  Head extends FieldOf<Table> = never,
>(
  table: Table,
  list: List,
  ...head: Head[]
): Source<OnDocument<EntryOf<Rows[Table][List]>, Pick<Rows[Table], Head>>> {
  const wanted: string[] = ['number', 'createdAt', ...head];
  const all: Fields<Record<string, unknown>> = sharing[table].fields;
  const fields = Object.fromEntries(Object.entries(all).filter(([name]) => wanted.includes(name)));
  // Sorting the documents first spares PostgreSQL a sort of all their lines.
  return queried(
    scope => sql`
      select json_build_object('document', document, 'line', jsonb_array_elements(entries)) as row
      from (
        select ${wireRow(fields)} as document, ${sql.ref(list)} as entries
        from ${sql.table(table)} where ${inPeriod(scope, table)} order by created_at, id
      ) as sorted`,
  );
}

/** What each row's tally holds of each type. */
export function countsIn<Table extends TableName>(
  table: Table,
  tally: FieldOf<Table>,
): Source<TypeCount & {id: string}> {
  return queried(
    ({orgId}) => sql`
      select json_build_object('id', id, 'typeId', key, 'qty', value) as row
      from ${sql.table(table)}, jsonb_each(${sql.ref(tally)}) where org_id = ${orgId} order by id, key`,
  );
}
