import pg from 'pg';
import {DatabasePool} from './DatabasePool';

const {builtins} = pg.types;

const LONGEST_PAUSE_MS = 5_000;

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

export function connect(databaseUrl: string): DatabasePool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    // A connection keeps its prepared statements, so a quiet minute shouldn't close it.
    idleTimeoutMillis: 5 * 60_000,
    // A server that freezes in mid-write holds its company's turn, until PostgreSQL ends the session.
    idle_in_transaction_session_timeout: LONGEST_PAUSE_MS,
    // The planner expects 100 rows from each JSON list, and would compile for longer than a query runs.
    onConnect: client => client.query('set jit = off'),
    pipeline: true,
    types: wireTypes(),
  });
  // A cut connection fails its query and leaves the pool. Its event would also end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return new DatabasePool(pool);
}
