/** Pieces by the id of their packaging or cap type. A type with none is left out. */
export type Tally = Record<string, number>;

export type TypeCount = {typeId: string; qty: number};

export function plus(tally: Tally, counts: readonly TypeCount[]): Tally {
  const sums = {...tally};
  for (const {typeId, qty} of counts) sums[typeId] = (sums[typeId] ?? 0) + qty;
  return Object.fromEntries(Object.entries(sums).filter(([, qty]) => qty !== 0));
}

export function negated(counts: readonly TypeCount[]): TypeCount[] {
  return counts.map(({typeId, qty}) => ({typeId, qty: -qty}));
}

export function minus(tally: Tally, counts: readonly TypeCount[]): Tally {
  return plus(tally, negated(counts));
}

/** The packaging that these goods come in. */
export function packagingOf(
  lines: readonly {packagingTypeId: string | null; qty: number}[],
): TypeCount[] {
  return lines.flatMap(({packagingTypeId: typeId, qty}) => (typeId ? [{typeId, qty}] : []));
}
