import type {Database, Schema} from '../database/schema';

export type User = Schema['users'];

export function findUserByEmail(db: Database, email: string): Promise<User | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}
