import {randomBytes} from 'node:crypto';
import pg from 'pg';
import {databaseUrl} from './settings';

export type ScratchDatabase = {url: string; drop(): Promise<void>};

/** How PostgreSQL copies: by files for a large database, and through its log for a small one. */
type Strategy = 'file_copy' | 'wal_log';

function withName(url: string, name: string): string {
  return Object.assign(new URL(url), {pathname: name}).href;
}

function nameIn(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

function unusable(url: string, error: NodeJS.ErrnoException): Error {
  const shown = Object.assign(new URL(url), {password: ''}).href;
  return new Error(
    [
      `Can't use PostgreSQL at ${shown}: ${error.message || error.code}`,
      'Start PostgreSQL and give it the role that Draybook uses by default:',
      `  sudo -u postgres psql -c "CREATE ROLE draybook LOGIN CREATEDB PASSWORD 'draybook'"`,
      'Or set DATABASE_URL to another address, with a role that may create databases.',
    ].join('\n'),
  );
}

async function administer(
  url: string,
  work: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: withName(url, 'postgres'),
    connectionTimeoutMillis: 5_000,
  });
  try {
    await client.connect();
    await work(client);
  } catch (error) {
    throw unusable(url, error as Error);
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(
  url: string,
  originalUrl?: string,
  strategy: Strategy = 'file_copy',
): Promise<void> {
  const source = originalUrl
    ? `template ${pg.escapeIdentifier(nameIn(originalUrl))} strategy ${strategy}`
    : '';
  return administer(url, async client => {
    const found = await client.query('select from pg_database where datname = $1', [nameIn(url)]);
    if (!found.rowCount)
      await client.query(`create database ${pg.escapeIdentifier(nameIn(url))} ${source}`);
  });
}

/** `with (force)` would fail on an autovacuum worker, which only a superuser may end. */
export function dropDatabase(url: string): Promise<void> {
  return administer(url, async client => {
    await client.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = user',
      [nameIn(url)],
    );
    await client.query(`drop database if exists ${pg.escapeIdentifier(nameIn(url))}`);
  });
}

export function besideDevDatabase(name: string): string {
  return withName(databaseUrl, `draybook_${name}`);
}

/** An empty database, or a copy of another, for a test run or a benchmark. */
export async function createScratchDatabase(
  prefix: string,
  originalUrl?: string,
  strategy?: Strategy,
): Promise<ScratchDatabase> {
  const url = besideDevDatabase(`${prefix}_${randomBytes(4).toString('hex')}`);
  await createDatabaseIfMissing(url, originalUrl, strategy);
  return {url, drop: () => dropDatabase(url)};
}
