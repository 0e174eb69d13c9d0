import {Migrator, sql, type Migration} from 'kysely';
import {migrations} from '../migrations';
import {recountAfterUpgrade} from '../sales/recountAfterUpgrade';
import type {DatabasePool} from './DatabasePool';

/** PostgreSQL alters no table whose foreign keys still wait for the commit. */
const CHECK_KEYS_AT_ONCE = 'set constraints all immediate;';

/** Safe when several servers start together: the migrator holds an advisory lock. */
export async function migrate(db: DatabasePool): Promise<void> {
  const steps = Object.entries(migrations).map(([name, statements]): [string, Migration] => [
    name,
    {up: async trx => void (await sql.raw(CHECK_KEYS_AT_ONCE + statements).execute(trx))},
  ]);
  const migrator = new Migrator({
    db,
    provider: {getMigrations: async () => Object.fromEntries(steps)},
  });
  const {error} = await migrator.migrateToLatest();
  if (error) throw error;
  await recountAfterUpgrade(db);
}
