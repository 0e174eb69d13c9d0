import type {
  Accepted,
  LedgerEntry,
  LocationPing,
  Role,
  Rows,
  Stock,
  TableName,
} from '@draybook/domain';
import type {Generated, Kysely} from 'kysely';
import type {CountryCode} from 'libphonenumber-js';
import type {AccessTables} from '../accounts/tables';

/** A row of one company, stamped with the version of the write that last changed it. */
type Stored<Row> = Row & {orgId: string; version: number};

/** The tables that phones pull. */
export type SyncedTable = TableName | 'stock';

type AccountTables = {
  orgs: {
    id: string;
    name: string;
    currency: string;
    decimals: number;
    timeZone: string;
    /** Null in a company that 1.0 made, until an administrator sets it. */
    country: CountryCode | null;
    address: Generated<string>;
    taxNumber: Generated<string>;
    version: Generated<number>;
  };
  users: {id: string; email: string; name: string; passwordHash: string};
  sessions: {
    id: string;
    userId: string;
    kind: 'app' | 'browser';
    secretHash: string;
    previousSecretHash: string | null;
    expiresAt: string;
  };
  authorizationCodes: {
    codeHash: string;
    userId: string;
    redirectUri: string;
    codeChallenge: string;
    expiresAt: string;
  };
};

export type Schema = AccountTables &
  AccessTables & {[Table in TableName]: Stored<Rows[Table]>} & {
    writes: {
      orgId: string;
      version: number;
      token: Generated<string>;
      tables: SyncedTable[];
      commandId: string | null;
      digest: string | null;
      subject: string | null;
      answer: Accepted | null;
    };
    earlierRoles: {orgId: string; userId: string; version: number; role: Role; heldUntil: string};
    deliveryCodes: {orgId: string; deliveryId: string; codeHash: string | null; nextSendAt: string};
    locationPings: LocationPing & {orgId: string};
    counters: {orgId: string; prefix: string; last: number};
    photos: {orgId: string; id: string; userId: string; jpeg: Buffer};
    productBarcodes: {orgId: string; key: string; productId: string};
    stock: Stored<Stock> & {id: string};
    stockMoves: LedgerEntry & {orgId: string};
  };

/** The pool, or one transaction on it. */
export type Database = Kysely<Schema>;
