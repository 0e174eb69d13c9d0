import {sumOf} from '../lists';
import type {ReturnLine} from '../returnLines';
import {packagingOf, type TypeCount} from '../tally';
import {haveSameTerms, worthOf, type SoldLine} from './soldLines';

/**
 * By product: the units signed for and not returned, and how they were last sold. `lines` has the
 * same units by what they were charged, newest first.
 */
export type Bought = Record<string, SoldLine & {lines: SoldLine[]}>;

/** The part of a returned line that was credited against one sold line. */
export type LineCredit = SoldLine & {cents: number};

export type CreditedLine = ReturnLine & {
  qtyCredited: number;
  /** The price and the packaging of the first of `credits`. */
  priceCents: number;
  packagingTypeId: string | null;
  credits: LineCredit[];
};

/** The entries of `bought` that change when the store signs for these lines. */
export function boughtAfter(signed: (SoldLine & {productId: string})[], bought: Bought): Bought {
  const changed: Bought = {};
  for (const {productId, qty, priceCents, packagingTypeId} of signed) {
    if (qty === 0) continue;
    const sold = {qty, priceCents, packagingTypeId};
    const earlier = (changed[productId] ?? bought[productId])?.lines ?? [];
    const [newest, ...older] = earlier;
    const lines =
      newest && haveSameTerms(newest, sold)
        ? [{...sold, qty: newest.qty + qty}, ...older]
        : [sold, ...earlier];
    changed[productId] = {...sold, qty: sumOf(lines, line => line.qty), lines};
  }
  return changed;
}

function takeNewest(lines: SoldLine[], wanted: number): {credits: LineCredit[]; rest: SoldLine[]} {
  const credits: LineCredit[] = [];
  const rest: SoldLine[] = [];
  let missing = wanted;
  for (const line of lines) {
    const qty = Math.min(missing, line.qty);
    missing -= qty;
    if (qty > 0) credits.push({...line, qty, cents: worthOf(line, qty)});
    if (qty < line.qty) rest.push({...line, qty: line.qty - qty});
  }
  return {credits, rest};
}

/** Credits units at what they were charged, newest first. `left` has the changed part of `bought`. */
export function creditReturn(
  returned: ReturnLine[],
  bought: Bought,
): {lines: CreditedLine[]; creditCents: number; left: Bought} {
  const left: Bought = {};
  const lines = returned.map(({productId, qty, reason}) => {
    const before = left[productId] ?? bought[productId];
    const {credits, rest} = takeNewest(before?.lines ?? [], qty);
    const qtyCredited = sumOf(credits, credit => credit.qty);
    if (before) left[productId] = {...before, qty: before.qty - qtyCredited, lines: rest};
    const {priceCents = 0, packagingTypeId = null} = credits[0] ?? {};
    return {productId, qty, reason, qtyCredited, priceCents, packagingTypeId, credits};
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

/** Only credited units take their packaging off the store's account. */
export function creditedPackagingOf({lines}: {lines: CreditedLine[]}): TypeCount[] {
  return packagingOf(lines.flatMap(line => line.credits));
}
