import {CamelCasePlugin, Kysely, PostgresDialect} from 'kysely';
import pg from 'pg';
import type {Database} from './schema';

const {builtins} = pg.types;

/** Rows come back in the shapes that `domain` and the wire use. */
function wireTypes(): pg.CustomTypesConfig {
  const types = new pg.TypeOverrides();
  const parseInstant: (text: string) => Date = pg.types.getTypeParser(builtins.TIMESTAMPTZ);
  types.setTypeParser(builtins.TIMESTAMPTZ, text => parseInstant(text).toISOString());
  types.setTypeParser(builtins.DATE, text => text);
  types.setTypeParser(builtins.INT8, Number);
  types.setTypeParser(builtins.NUMERIC, Number);
  return types;
}

export function connect(databaseUrl: string): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    types: wireTypes(),
  });
  // A cut connection fails its query and leaves the pool. Its event would also end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));

  return new Kysely({
    dialect: new PostgresDialect({pool}),
    plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
  });
}
