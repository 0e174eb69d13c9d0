import type {
  Actor,
  Books,
  Changes,
  ColumnMapping,
  ImportedCustomer,
  ImportedProduct,
  ImportedStock,
  ImportField,
  ImportOptions,
  ImportOutcome,
  StockCountPayload,
} from '@draybook/domain';
import {isDeepStrictEqual} from 'node:util';

/** What the company has. Only the tables that the kind of import asks for are filled. */
export type Known = {
  books: Books;
  /** For each store that has traded here, when it first did. */
  firstTradeAt: Record<string, string>;
};

export type PlanContext = Known & {
  columns: string[];
  mapping: ColumnMapping;
  options: ImportOptions;
  actor: Actor;
  /** Of the company's currency. */
  decimals: number;
};

/** The rows to save, and the counts to post. */
export type Writes = {changes: Changes; stockCounts: StockCountPayload[]};

export type Plan = Writes & {entries: (ImportedProduct | ImportedCustomer | ImportedStock)[]};

/** Leaves out what a row doesn't say, so that an update keeps it. */
export function given<Fields extends object>(fields: Fields): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  ) as Partial<Fields>;
}

export function changesBetween<Row>(
  before: Row,
  after: Row,
  storedAs: [ImportField, keyof Row][],
): ImportField[] {
  return storedAs
    .filter(([, key]) => !isDeepStrictEqual(before[key], after[key]))
    .map(([field]) => field);
}

/** A new record has nothing to compare, and so no list of changes. */
export function outcomeOf(changed: ImportField[] | undefined): {
  outcome: ImportOutcome;
  changed?: ImportField[];
} {
  if (!changed) return {outcome: 'created'};
  return changed.length > 0 ? {outcome: 'updated', changed} : {outcome: 'unchanged'};
}

/** What several rules decided, as one write. No two of them may write the same row. */
export function allOf(several: Changes[]): Changes {
  const names = new Set(several.flatMap(Object.keys) as (keyof Changes)[]);
  return Object.fromEntries(
    [...names].map(name => [name, several.flatMap((each): unknown => each[name] ?? [])]),
  );
}
