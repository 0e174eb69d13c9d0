import {createScratchDatabase} from '../../dev/database';
import {connect} from '../../server/src/database/connect';
import {migrate} from '../../server/src/database/migrate';

/** An empty database or a copy. No test cuts the power, so its commits don't wait for the disk. */
export async function createTestDatabase(originalUrl?) {
  const database = await createScratchDatabase('test', originalUrl, 'wal_log');
  const url = new URL(database.url);
  url.searchParams.set('options', '--synchronous_commit=off');
  return {...database, url: url.href};
}

/** Makes it an original to copy from, which is far quicker than migrating for each test. */
export async function migrated(database) {
  const db = connect(database.url);
  await migrate(db).finally(() => db.destroy());
  return database;
}
