import type {TableName} from '@draybook/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Condition, Search} from '../sync/Sharing';

/** `%` and `_` in what the user typed stay plain characters. */
export function searchFor(orgId: string, typed: string): Search {
  return {orgId, pattern: `%${typed.replace(/[\\%_]/g, '\\$&')}%`};
}

/** A subquery of the ids whose name matches. */
export function namedLike(table: TableName, {orgId, pattern}: Search): RawBuilder<unknown> {
  return sql`(select id from ${sql.table(table)} where org_id = ${orgId} and name ilike ${pattern})`;
}

export function holdsProductLike(search: Search): Condition {
  return sql`exists (
    select from jsonb_to_recordset(lines) as line("productId" uuid)
    where "productId" = any(array${namedLike('products', search)})
  )`;
}

export function byCustomer(search: Search): Condition {
  return sql`customer_id in ${namedLike('customers', search)}`;
}

/** Numbers are in capitals, and `like` is several times faster than `ilike`. */
export function byNumber({pattern}: Search): Condition {
  return sql`number like ${pattern.toUpperCase()}`;
}
