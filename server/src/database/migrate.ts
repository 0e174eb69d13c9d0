import {Migrator, sql, type Migration} from 'kysely';
import {migrations} from '../migrations';
import type {Database} from './schema';

/** Safe when several servers start together: the migrator holds an advisory lock. */
export async function migrate(db: Database): Promise<void> {
  const steps = Object.entries(migrations).map(([name, statements]): [string, Migration] => [
    name,
    {up: async trx => void (await sql.raw(statements).execute(trx))},
  ]);
  const migrator = new Migrator({
    db,
    provider: {getMigrations: async () => Object.fromEntries(steps)},
  });
  const {error} = await migrator.migrateToLatest();
  if (error) throw error;
}
