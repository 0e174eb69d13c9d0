import type {Dated, Role, Rows, TableName} from '@draybook/domain';
import type {RawBuilder} from 'kysely';
import type {Caller} from '../accounts/caller';
import type {Fields} from '../database/fields';

/** SQL that is true of some rows of a table. */
export type Condition = RawBuilder<unknown>;

/** One word of what a user typed. A phone number or a barcode is one word, however it is spaced. */
export type Search = {
  orgId: string;
  /** For `ilike`. */
  pattern: string;
  /** The document that it names, such as SO-0142 for "0142". */
  number: string | null;
  /** Those of a phone number or a barcode. */
  digits: string | null;
};

export type History<Row> = {
  /** The fields that a list can be narrowed by. Those that end in `Id` or `By` hold ids. */
  filters: (keyof Row & string)[];
  search?: (search: Search) => Condition;
};

/** Who gets the rows of one table, through sync, history and single records alike. */
export type Sharing<Row> = {
  /** The columns that make up a row. Any other stays in the database. */
  fields: Fields<Row>;
  roles: readonly Role[];
  /** The rows that the caller may read. All of them, if left out. */
  visible?: (caller: Caller) => Condition;
  /** Of those, the rows that their phone keeps. All of them, if left out. */
  kept?: (caller: Caller) => Condition;
  /** The fields that the caller gets as null. */
  hidden?: (caller: Caller) => (keyof Row & string)[];
  /** A table with a history keeps only its open and recent rows on phones. */
  history?: History<Row>;
};

export type SharingOf<Names extends TableName> = {
  [Table in Names]: Sharing<Rows[Table]> & (Rows[Table] extends Dated ? {history: object} : object);
};
