import {sumOf} from '@draybook/domain';

/** Adds up each of these fields over the rows. */
export function sumsOf<Field extends string>(
  rows: readonly Record<NoInfer<Field>, number>[],
  fields: readonly Field[],
): Record<Field, number> {
  const sums = fields.map(field => [field, sumOf(rows, row => row[field])]);
  return Object.fromEntries(sums);
}
