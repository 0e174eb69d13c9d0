import {tableNames, type Books, type Rows, type TableName} from '@draybook/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../database/schema';
import {selectRows} from '../database/selectRows';
import {readLevels} from '../stock/readLevels';
import {LoadedRows} from './LoadedRows';

type MaybeId = string | null | undefined;

/** Reads rows of one company into the books that a rule will get. */
export class BookReader {
  private readonly loaded = Object.fromEntries(
    [...tableNames, 'stock'].map(table => [table, new LoadedRows(table)]),
  ) as Record<keyof Books, LoadedRows>;

  /** A look-up of anything that wasn't asked for here throws. */
  readonly books = Object.fromEntries(
    Object.entries(this.loaded).map(([table, rows]) => [table, rows.byId]),
  ) as Books;

  constructor(
    private readonly db: Database,
    readonly orgId: string,
  ) {}

  /** Also lets the rule go through the table, which then holds just these rows. */
  async where<Table extends TableName>(
    table: Table,
    condition: RawBuilder<unknown>,
  ): Promise<Rows[Table][]> {
    const rows = await selectRows(this.db, this.orgId, table, condition);
    this.loaded[table].addListed(rows);
    return rows;
  }

  /** Like `where`, for the rows that meet any of the conditions. With none, nothing is read. */
  async whereAny(table: TableName, conditions: RawBuilder<unknown>[]): Promise<void> {
    if (conditions.length > 0) await this.where(table, sql.join(conditions, sql` or `));
    else this.loaded[table].addListed([]);
  }

  async many<Table extends TableName>(table: Table, ids: MaybeId[]): Promise<Rows[Table][]> {
    const given = ids.filter(id => typeof id === 'string');
    return given.length > 0 ? this.byIds(table, given, sql`id = any(${given})`) : [];
  }

  async one<Table extends TableName>(table: Table, id: MaybeId): Promise<Rows[Table] | undefined> {
    return id ? (await this.byIds(table, [id], sql`id = ${id}`))[0] : undefined;
  }

  /** For a rule that goes by what a van holds. Whether there is enough is checked after any rule. */
  async stockIn(warehouseId: string): Promise<void> {
    const levels = await readLevels(this.db, this.orgId, sql`warehouse_id = ${warehouseId}`);
    this.loaded.stock.add(warehouseId, levels[warehouseId] ?? {});
  }

  private async byIds<Table extends TableName>(
    table: Table,
    ids: string[],
    condition: RawBuilder<unknown>,
  ): Promise<Rows[Table][]> {
    const rows = await selectRows(this.db, this.orgId, table, condition);
    this.loaded[table].addAskedFor(ids, rows);
    return rows;
  }
}
