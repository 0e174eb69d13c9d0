import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type KyselyConfig,
  type PostgresPool,
} from 'kysely';
import type pg from 'pg';
import {isReadOnly} from './readOnly';
import type {Database, Schema} from './schema';

type Isolation = 'read committed' | 'repeatable read';
type Work<Result> = (transaction: Database) => Promise<Result>;

const plugins = [new CamelCasePlugin({maintainNestedObjectKeys: true})];

type Connection = {
  query(text: string, values: unknown[]): Promise<pg.QueryResult>;
  release(destroy?: boolean): void;
};

function configFor(pool: {connect(): Promise<Connection>; end?(): Promise<void>}): KyselyConfig {
  // Kysely also types `query` for cursors, which nothing here uses.
  return {dialect: new PostgresDialect({pool: pool as unknown as PostgresPool}), plugins};
}

/** By callback, since pg's own promise holds on to an answer's rows until a full garbage collection. */
function run(client: pg.ClientBase, query: pg.QueryConfig): Promise<pg.QueryResult> {
  return new Promise((resolve, reject) =>
    client.query(query, (error, result) => (error ? reject(error) : resolve(result))),
  );
}

async function connectionFrom(pool: pg.Pool): Promise<Connection> {
  const client = await pool.connect();
  return {query: (text, values) => run(client, {text, values}), release: client.release};
}

const statementNames = new Map<string, string>();

/** A database whose statements have names, so that each connection plans them once. */
function preparing(send: (query: pg.QueryConfig) => Promise<pg.QueryResult>): Database {
  const connection: Connection = {
    query(text: string, values: unknown[]): Promise<pg.QueryResult> {
      if (!statementNames.has(text)) statementNames.set(text, String(statementNames.size));
      return send({name: statementNames.get(text), text, values});
    },
    release(): void {},
  };
  return new Kysely(configFor({connect: async () => connection}));
}

/** Kysely, with two faster ways in for the calls that every phone makes all day. */
export class DatabasePool extends Kysely<Schema> {
  readonly prepared: Database = preparing(query => this.pool.query(query));

  constructor(private readonly pool: pg.Pool) {
    super(configFor({connect: () => connectionFrom(pool), end: () => pool.end()}));
  }

  /** A transaction of prepared statements. Those started together go out in one round trip. */
  async pipelined<Result>(isolation: Isolation, work: Work<Result>): Promise<Result> {
    try {
      return await this.transact(isolation, work);
    } catch (error) {
      if (!isReadOnly(error)) throw error;
      // A connection stays read-only after the database has stopped being so, as after a failover.
      await this.closeIdleConnections();
      return this.transact(isolation, work);
    }
  }

  private async closeIdleConnections(): Promise<void> {
    const closings = Array.from({length: this.pool.idleCount}, async () =>
      (await this.pool.connect()).release(true),
    );
    await Promise.all(closings);
  }

  private async transact<Result>(isolation: Isolation, work: Work<Result>): Promise<Result> {
    const client = await this.pool.connect();
    let isOpen = true;
    const transaction = preparing(async query => {
      if (!isOpen) throw new Error('The transaction has ended');
      return run(client, query);
    });

    try {
      const begun = client.query(`begin isolation level ${isolation}`);
      const [, result] = await Promise.all([begun, work(transaction)]).finally(
        () => (isOpen = false),
      );
      await client.query('commit');
      return result;
    } catch (error) {
      await client.query('rollback');
      throw error;
    } finally {
      client.release();
    }
  }
}
