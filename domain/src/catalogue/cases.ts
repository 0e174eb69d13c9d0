/** Units of one product, with the case that they were sold or bought in. */
export type CasedLine = {
  qty: number;
  /** Without one, every unit is loose. */
  caseSize?: number | null;
  /** Kept only once a case is broken. Until then, the loose units are those that fill no case. */
  qtyLoose?: number;
};

/** Without a case price, a case costs what its units do. */
export type PricedLine = CasedLine & {priceCents: number; casePriceCents?: number | null};

/** `broken` are the units left in a case that others were taken out of. */
export type LineParts = {cases: number; broken: number; loose: number};

export function partsOf({qty, caseSize, qtyLoose}: CasedLine): LineParts {
  if (!caseSize) return {cases: 0, broken: 0, loose: qty};
  const loose = qtyLoose ?? qty % caseSize;
  return {cases: Math.floor((qty - loose) / caseSize), broken: (qty - loose) % caseSize, loose};
}

/** What a line comes to. Every total and every credit comes from here. */
export function worthOf(line: PricedLine): number {
  const {qty, caseSize, priceCents, casePriceCents = null} = line;
  if (!caseSize || casePriceCents === null) return qty * priceCents;
  const {cases, broken, loose} = partsOf(line);
  const shares = Math.round((broken * casePriceCents) / caseSize);
  return cases * casePriceCents + shares + loose * priceCents;
}

function lineOf<Line extends CasedLine>(terms: Line, qty: number, qtyLoose: number): Line {
  const line: Line = {...terms, qty, qtyLoose};
  if (partsOf(line).broken === 0 && qtyLoose < (line.caseSize ?? Infinity)) delete line.qtyLoose;
  return line;
}

/** Takes units off a line: whole cases first, then its loose units, and then it breaks a case. */
export function splitLine<Line extends CasedLine>(
  line: Line,
  qtyOff: number,
): {off: Line; left: Line} {
  const {cases, loose} = partsOf(line);
  const size = line.caseSize ?? 1;
  const casesOff = Math.min(cases, Math.floor(qtyOff / size));
  const looseOff = Math.min(loose, qtyOff - casesOff * size);
  return {
    off: lineOf(line, qtyOff, looseOff),
    left: lineOf(line, line.qty - qtyOff, loose - looseOff),
  };
}
