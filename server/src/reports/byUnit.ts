import {knownUnits, type ByUnit} from '@draybook/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Scope} from './scope';
import {sumsOf} from './sumsOf';

/** A table of each `product_id` and its `unit`. A unit that the app has no word for is 'unit'. */
export function productUnits({orgId}: Scope): RawBuilder<unknown> {
  return sql`(
    select id as product_id,
      case when unit = any(${knownUnits}::text[]) then unit else 'unit' end as unit
    from products where org_id = ${orgId}
  ) as product_units`;
}

export function sumsByUnit<Figure extends string>(
  parts: ByUnit<NoInfer<Figure>>,
  figures: readonly Figure[],
): ByUnit<Figure> {
  return knownUnits.flatMap(unit => {
    const alike = parts.filter(part => part.unit === unit);
    return alike.length > 0 ? [{unit, ...sumsOf(alike, figures)}] : [];
  });
}
