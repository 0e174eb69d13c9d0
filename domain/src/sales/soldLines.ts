import {partsOf} from '../catalogue/cases';

/** A line has those of these that apply. The lines of release 1.0 have none. */
export type CaseTerms = {
  caseSize?: number;
  casePriceCents?: number;
  casePackagingTypeId?: string;
  qtyLoose?: number;
};

/** Units of one product that were sold on the same terms. */
export type SoldLine = CaseTerms & {
  qty: number;
  priceCents: number;
  packagingTypeId: string | null;
};

const terms = [
  'priceCents',
  'packagingTypeId',
  'caseSize',
  'casePriceCents',
  'casePackagingTypeId',
] as const;

/** What a credit depends on. A case with no price or packaging of its own changes nothing. */
export function soldLineOf(line: SoldLine): SoldLine {
  const {qty, priceCents, packagingTypeId, caseSize, casePriceCents, casePackagingTypeId} = line;
  const byUnit = {qty, priceCents, packagingTypeId};
  if (casePriceCents === undefined && !casePackagingTypeId) return byUnit;
  return {
    ...byUnit,
    caseSize,
    ...(casePriceCents !== undefined && {casePriceCents}),
    ...(casePackagingTypeId && {casePackagingTypeId}),
    ...(line.qtyLoose !== undefined && {qtyLoose: line.qtyLoose}),
  };
}

function isAllCases(line: SoldLine): boolean {
  const {broken, loose} = partsOf(line);
  return broken + loose === 0;
}

/** Two such lines are credited alike, whether they are kept apart or as one. */
export function canBeOneLine(a: SoldLine, b: SoldLine): boolean {
  const haveSameTerms = terms.every(term => a[term] === b[term]);
  return haveSameTerms && (!a.caseSize || (isAllCases(a) && isAllCases(b)));
}
