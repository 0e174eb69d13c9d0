import {emptyBooks, type Books, type Rows, type TableName} from '@draybook/domain';
import {sql, type RawBuilder} from 'kysely';
import {selectRows} from '../database/selectRows';
import type {Database} from '../database/schema';

type MaybeId = string | null | undefined;

/** Reads rows of one company into the books that a rule will get. */
export class BookReader {
  readonly books: Books = emptyBooks();

  constructor(
    private readonly db: Database,
    readonly orgId: string,
  ) {}

  async where<Table extends TableName>(
    table: Table,
    condition: RawBuilder<unknown>,
  ): Promise<Rows[Table][]> {
    const rows = await selectRows(this.db, this.orgId, table, condition);
    const byId: Record<string, Rows[TableName]> = this.books[table];
    for (const row of rows) byId[row.id] = row;
    return rows;
  }

  async many<Table extends TableName>(table: Table, ids: MaybeId[]): Promise<Rows[Table][]> {
    const given = ids.filter(Boolean);
    return given.length > 0 ? this.where(table, sql`id = any(${given})`) : [];
  }

  async one<Table extends TableName>(table: Table, id: MaybeId): Promise<Rows[Table] | undefined> {
    return id ? (await this.where(table, sql`id = ${id}`))[0] : undefined;
  }
}
