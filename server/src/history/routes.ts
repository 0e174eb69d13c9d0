import {
  field,
  mustHaveRole,
  tableNames,
  warehouseRoles,
  type Dated,
  type TableName,
} from '@draybook/domain';
import {sql} from 'kysely';
import {z} from 'zod';
import type {Caller} from '../accounts/caller';
import {selectRows} from '../database/selectRows';
import {HttpProblem} from '../http/problems';
import type {Routes} from '../http/Routes';
import {hiddenFrom, sharing, visibleTo} from '../sync/access';
import {everyRow} from '../sync/conditions';
import type {Condition} from '../sync/Sharing';
import {PAGE_SIZE, pageOf} from './paging';
import {foundBy} from './search';

/** A page ends at a row's `createdAt` and id. */
const place = z
  .string()
  .refine(
    text => z.tuple([field.instant.endsWith('Z'), field.id]).safeParse(text.split('_')).success,
    'invalid',
  );

type HistoryQuery = Record<string, string | null | undefined>;

/** `none` finds the rows that have no such id. */
const idOrNone = z.union([field.id, z.literal('none').transform(() => null)], 'invalid');

function queryOf(filters: string[]): z.ZodType<HistoryQuery> {
  const fields = filters.map(name => [name, /(Id|By)$/.test(name) ? idOrNone : field.name]);
  return z.object({...Object.fromEntries(fields), search: field.note, before: place}).partial();
}

const workerFields = ['createdBy', 'driverId', 'handledBy'];

/** Of what is done at stores, a rep or driver lists their own work, or one store's. */
function listableBy(caller: Caller, table: TableName, {customerId}: HistoryQuery): Condition {
  const {fields} = sharing[table];
  if (warehouseRoles.includes(caller.role) || !('customerId' in fields) || customerId)
    return everyRow;
  const workers = workerFields.filter(name => name in fields).map(name => sql.ref(name));
  return sql`${caller.userId} in (${sql.join(workers)})`;
}

function conditionsOf(table: TableName, caller: Caller, query: HistoryQuery): Condition[] {
  const {search: typed, before, ...filters} = query;
  const search = sharing[table].history?.search;
  const conditions = Object.entries(filters).map(([name, value]) =>
    value === null ? sql`${sql.ref(name)} is null` : sql`${sql.ref(name)} = ${value}`,
  );
  if (typed && search) conditions.push(foundBy(typed, {orgId: caller.orgId, table}, search));
  if (before) conditions.push(sql`(created_at, id) < (${sql.join(before.split('_'))})`);
  return [visibleTo(caller, table), listableBy(caller, table, query), ...conditions];
}

export const historyRoutes: Routes = async (server, {db}) => {
  for (const table of tableNames) {
    const {roles, history} = sharing[table];
    if (!history) continue;
    server.get(
      `/history/${table}`,
      {
        schema: {
          summary: `A page of ${table}, newest first`,
          querystring: queryOf(history.filters),
        },
      },
      async ({caller, query}) => {
        mustHaveRole(caller.role, roles);
        const condition = sql.join(conditionsOf(table, caller, query), sql` and `);
        const tail = sql`order by created_at desc, id desc limit ${PAGE_SIZE + 1}`;
        const hidden = hiddenFrom(caller, table);
        const rows = await selectRows(db, caller.orgId, table, condition, {tail, hidden});
        return pageOf(rows as Dated[], last => `${last.createdAt}_${last.id}`);
      },
    );
  }

  server.get(
    '/records/:table/:id',
    {
      schema: {
        summary: 'One record, also one that phones no longer keep',
        params: z.object({table: z.enum(tableNames), id: field.id}),
      },
    },
    async ({caller, params: {table, id}}) => {
      mustHaveRole(caller.role, sharing[table].roles);
      const condition = sql`id = ${id} and ${visibleTo(caller, table)}`;
      const hidden = hiddenFrom(caller, table);
      const [row] = await selectRows(db, caller.orgId, table, condition, {hidden});
      if (!row) throw new HttpProblem(404, 'notFound', 'There is no such record.');
      return row;
    },
  );
};
