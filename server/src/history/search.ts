import {soughtDigitsOf, type DocumentTable, type TableName} from '@draybook/domain';
import {sql, type RawBuilder} from 'kysely';
import {prefixes} from '../outbox/documentNumbers';
import type {Condition, Search} from '../sync/Sharing';

/** Each word costs a pass over the names, and more than these narrow nothing further. */
const MOST_WORDS = 8;

/** "so-0142", "SO0142" or "0142". Fewer digits are only part of a number. */
const WHOLE_NUMBER = /^(?:([A-Z]+)-?)?(\d{4,})$/;

const codeColumns: Partial<Record<TableName, RawBuilder<string>>> = {
  customers: sql`regexp_replace(phone, '[^0-9]', '', 'g')`,
  products: sql`barcode || jsonb_path_query_array(case_barcodes, '$[*].barcode')::text`,
};

function numberIn(table: TableName, word: string): string | null {
  const prefix: string | undefined = prefixes[table as DocumentTable];
  const [, letters = prefix, count] = WHOLE_NUMBER.exec(word.toUpperCase()) ?? [];
  return prefix && count && letters === prefix ? `${prefix}-${count}` : null;
}

/** The rows that every typed word finds. `%` and `_` stay plain characters. */
export function foundBy(
  typed: string,
  {orgId, table}: {orgId: string; table: TableName},
  finds: (search: Search) => Condition,
): Condition {
  const words = soughtDigitsOf(typed) ? [typed] : typed.split(/\s+/, MOST_WORDS);
  const conditions = words.map(word => {
    const search = {
      orgId,
      pattern: `%${word.replace(/[\\%_]/g, '\\$&')}%`,
      number: numberIn(table, word),
      digits: soughtDigitsOf(word),
    };
    if (search.number === word.toUpperCase()) return byNumber(search);
    if (!search.number && !search.digits) return sql`(${finds(search)})`;
    // Few rows have a number, so they are looked up, and not met on a walk back from the newest.
    return sql`id = any(array(
      select id from ${sql.table(table)} where org_id = ${orgId} and (${finds(search)})
    ))`;
  });
  return sql.join(conditions, sql` and `);
}

/** A subquery of the ids whose name matches, whatever its accents, or whose phone or barcode does. */
export function namedLike(table: TableName, {orgId, pattern, digits}: Search): RawBuilder<unknown> {
  const code = codeColumns[table];
  const byCode = code && digits ? sql`${code} like ${`%${digits}%`}` : sql`false`;
  return sql`(
    select id from ${sql.table(table)}
    where org_id = ${orgId} and (unaccent(name) ilike (select unaccent(${pattern})) or ${byCode})
  )`;
}

/**
 * A word that fits no product opens no document's lines. One may fit thousands, and with `is true`
 * PostgreSQL hashes those once, where it would join them to each document anew.
 */
export function holdsProductLike(search: Search): Condition {
  const products = namedLike('products', search);
  return sql`exists ${products} and exists (
    select from jsonb_to_recordset(lines) as line("productId" uuid)
    where ("productId" in ${products}) is true
  )`;
}

export function byCustomer(search: Search): Condition {
  const stores = namedLike('customers', search);
  // An array can use the index beside a number's. A word may fit thousands, and `in` hashes those.
  return search.number || search.digits
    ? sql`customer_id = any(array${stores})`
    : sql`customer_id in ${stores}`;
}

export function byNumber({number, digits, pattern}: Search): Condition {
  if (number) return sql`number = ${number}`;
  // Numbers are in capitals, and `like` is several times faster than `ilike`.
  return digits ? sql`false` : sql`number like ${pattern.toUpperCase()}`;
}
