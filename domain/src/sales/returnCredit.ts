import {splitLine, worthOf} from '../catalogue/cases';
import {groupBy, qtyByProduct, sumOf} from '../lists';
import type {ReturnLine} from '../returnLines';
import {cratesOf, minus, packagingOf, plus, type Tally, type TypeCount} from '../tally';
import {canBeOneLine, soldLineOf, type SoldLine} from './soldLines';

/**
 * By product: the units signed for and not returned, and how they were last sold. `lines` has the
 * same units by what they were charged, newest first, and `crates` those that no return brought back.
 */
export type Bought = Record<string, SoldLine & {lines: SoldLine[]; crates?: Tally}>;

/** The part of a returned line that was credited against one sold line. */
export type LineCredit = SoldLine & {cents: number};

export type CreditedLine = ReturnLine & {
  qtyCredited: number;
  /** The price and the packaging of the first of `credits`. */
  priceCents: number;
  packagingTypeId: string | null;
  credits: LineCredit[];
  /** On a product's first line: the crates that came back with all its lines. */
  crates?: TypeCount[];
};

/** The entries of `bought` that change when the store signs for these lines. */
export function boughtAfter(signed: (SoldLine & {productId: string})[], bought: Bought): Bought {
  const changed: Bought = {};
  for (const line of signed) {
    const {productId, qty} = line;
    if (qty === 0) continue;
    const sold = soldLineOf(line);
    const before = changed[productId] ?? bought[productId];
    const earlier = before?.lines ?? [];
    const [newest, ...older] = earlier;
    const lines =
      newest && canBeOneLine(newest, sold)
        ? [{...sold, qty: newest.qty + qty}, ...older]
        : [sold, ...earlier];
    const crates = sold.casePackagingTypeId
      ? plus(before?.crates ?? {}, [{typeId: sold.casePackagingTypeId, qty: cratesOf(sold)}])
      : before?.crates;
    changed[productId] = {
      ...sold,
      qty: sumOf(lines, each => each.qty),
      lines,
      ...(crates && {crates}),
    };
  }
  return changed;
}

/** Takes units from the front of a list. What is taken and what is left add up to what was there. */
function takeFirst(lines: LineCredit[], wanted: number): {taken: LineCredit[]; rest: LineCredit[]} {
  const taken: LineCredit[] = [];
  const rest: LineCredit[] = [];
  let missing = wanted;
  for (const line of lines) {
    if (missing <= 0) rest.push(line);
    else if (missing >= line.qty) taken.push(line);
    else {
      const {off, left} = splitLine(line, missing);
      const centsLeft = Math.min(line.cents, worthOf(left));
      taken.push({...off, cents: line.cents - centsLeft});
      rest.push({...left, cents: centsLeft});
    }
    missing -= line.qty;
  }
  return {taken, rest};
}

/** Credits units at what they were charged, newest first. `left` has the changed part of `bought`. */
export function creditReturn(
  returned: ReturnLine[],
  bought: Bought,
): {lines: CreditedLine[]; creditCents: number; left: Bought} {
  const left: Bought = {};
  // A case is credited as one, also when its units come back for several reasons.
  const toShare = new Map<string, LineCredit[]>();
  const cratesBack = new Map<string, TypeCount[]>();
  for (const [productId, qty] of qtyByProduct(returned)) {
    const before = bought[productId];
    if (!before) continue;
    const charged = before.lines.map(line => ({...line, cents: worthOf(line)}));
    const {taken, rest} = takeFirst(charged, qty);
    toShare.set(productId, taken);
    const crates = cratesBackOf(taken, before.crates ?? {});
    if (crates.length > 0) cratesBack.set(productId, crates);
    left[productId] = {
      ...before,
      qty: sumOf(rest, line => line.qty),
      lines: rest.map(soldLineOf),
      ...(before.crates && {crates: minus(before.crates, crates)}),
    };
  }

  const lines = returned.map(({productId, qty, reason}) => {
    const {taken: credits, rest} = takeFirst(toShare.get(productId) ?? [], qty);
    toShare.set(productId, rest);
    const qtyCredited = sumOf(credits, credit => credit.qty);
    const {priceCents = 0, packagingTypeId = null} = credits[0] ?? {};
    const crates = cratesBack.get(productId);
    cratesBack.delete(productId);
    return {
      productId,
      qty,
      reason,
      qtyCredited,
      priceCents,
      packagingTypeId,
      credits,
      ...(crates && {crates}),
    };
  });
  return {lines, left, creditCents: sumOf(lines, creditOf)};
}

export function creditOf(line: CreditedLine): number {
  return sumOf(line.credits, credit => credit.cents);
}

/** Units that go back into stock with no credit. */
export function uncreditedOf(line: CreditedLine): number {
  return line.qty - line.qtyCredited;
}

/** A crate comes back with each whole case of one product, as far as its sales carried crates. */
function cratesBackOf(credits: LineCredit[], stillOut: Tally): TypeCount[] {
  const byCrate = groupBy(credits, credit => `${credit.casePackagingTypeId} ${credit.caseSize}`);
  return [...byCrate.values()].flatMap(alike => {
    const {casePackagingTypeId: typeId, caseSize} = alike[0];
    const wholeCases = cratesOf({qty: sumOf(alike, credit => credit.qty), caseSize});
    const qty = Math.min(wholeCases, sumOf(alike, cratesOf), stillOut[typeId ?? ''] ?? 0);
    return typeId && qty > 0 ? [{typeId, qty}] : [];
  });
}

/** Only credited units take their packaging off the store's account. */
export function creditedPackagingOf({lines}: {lines: CreditedLine[]}): TypeCount[] {
  return lines.flatMap(({credits, crates = []}) => {
    const units = credits.map(({qty, packagingTypeId}) => ({qty, packagingTypeId}));
    return [...packagingOf(units), ...crates];
  });
}
