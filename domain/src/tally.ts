import {partsOf, type CasedLine} from './catalogue/cases';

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

export type PackedLine = CasedLine & {
  packagingTypeId: string | null;
  casePackagingTypeId?: string | null;
};

/** The cases that a line stands in, a broken one included. */
export function cratesOf(line: CasedLine): number {
  const {cases, broken} = partsOf(line);
  return broken > 0 ? cases + 1 : cases;
}

/** The packaging that these goods come in: a piece for each unit, and one for each case. */
export function packagingOf(lines: readonly PackedLine[]): TypeCount[] {
  const counts: TypeCount[] = [];
  for (const line of lines) {
    const {packagingTypeId, casePackagingTypeId} = line;
    if (packagingTypeId) counts.push({typeId: packagingTypeId, qty: line.qty});
    if (casePackagingTypeId) counts.push({typeId: casePackagingTypeId, qty: cratesOf(line)});
  }
  return counts.filter(({qty}) => qty !== 0);
}
