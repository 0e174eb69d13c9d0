import pg from 'pg';

const READ_ONLY_TRANSACTION = '25006';
const DISK_FULL = '53100';

function hasCode(error: unknown, code: string): boolean {
  return error instanceof pg.DatabaseError && error.code === code;
}

export function isReadOnly(error: unknown): boolean {
  return hasCode(error, READ_ONLY_TRANSACTION);
}

/** The database takes no write at present, so the request isn't to blame. */
export function takesNoWrites(error: unknown): boolean {
  return isReadOnly(error) || hasCode(error, DISK_FULL);
}
