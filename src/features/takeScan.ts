import {withCases, type Scan} from '@draybook/domain';
import {isCounted, type Count, type Stray} from './count';
import {fitsOnLine, goodsOnPallet, withMarkings, withoutScan, withScan} from './countScans';

/** What a count is held against, as far as a scan needs to know. */
export type Expectation = {
  qtyOf(productId: string): number;
  /** False for a product that the user has to be asked about. */
  takes(productId: string): boolean;
  /** The product on a pallet that an earlier document took in. */
  postedOn(sscc: string): string | undefined;
  /** The last scan that was counted, unless it was undone. */
  lastCountedId: string | null;
};

export type Taken<Draft> = {
  count: Draft;
  scan: Scan;
  outcome:
    'counted' | 'unreadable' | 'alreadyCounted' | 'noCount' | 'unknown' | 'known' | 'tooMany';
};

/** Fills in what the user has said: which product a code is, and how many cases a label stands for. */
function withAnswers(seen: Scan, count: Count): Scan {
  if (seen.kind === 'unreadable') return seen;
  const match = seen.kind === 'unknown' && count.matches.find(each => each.key === seen.key);
  const scan = match ? {...seen, ...match, kind: 'known' as const} : seen;
  if (scan.packs !== null) return scan;

  const counted = count.scans.find(each => each.id === scan.id);
  const waiting = count.strays.find(each => each.id === scan.id);
  const cases = counted && scan.kind === 'known' ? counted.qty / scan.units : waiting?.packs;
  return cases ? withCases(scan, cases) : scan;
}

/** A label that is read twice before its count comes asks only once. */
function withStray<Draft extends Count>(count: Draft, stray: Stray): Draft {
  const isSameQuestion = (each: Stray): boolean =>
    stray.packs === null &&
    each.packs === null &&
    !each.sscc &&
    each.key === stray.key &&
    each.lot === stray.lot;
  return {...count, strays: [...count.strays.filter(each => !isSameQuestion(each)), stray]};
}

/** Whether the scan adds to a label whose line the user has typed a quantity for since. */
function isTypedOver(count: Count, scan: Scan, lastCountedId: string | null): boolean {
  const isAmendment = scan.id === lastCountedId && scan.replaces.includes(scan.id);
  return isAmendment && !count.scans.some(each => each.id === scan.id);
}

/** Counts a scan, keeps it for the user to answer, or says why it does neither. */
export function takeScan<Draft extends Count>(
  before: Draft,
  seen: Scan,
  expectation: Expectation,
): Taken<Draft> {
  const scan = withAnswers(seen, before);
  if (
    scan.kind === 'known' &&
    isCounted(before, scan.productId) &&
    isTypedOver(before, scan, expectation.lastCountedId)
  ) {
    return {scan, count: withMarkings(before, scan, null), outcome: 'counted'};
  }

  const count = scan.replaces.reduce(withoutScan, before);
  const onPallet =
    scan.sscc && (goodsOnPallet(count, scan.sscc) ?? expectation.postedOn(scan.sscc));
  if (onPallet) {
    // The SSCC of other goods isn't this label's, so what the label has counted stays.
    const isOtherGoods = scan.kind === 'known' && scan.productId !== onPallet;
    return {scan, count: isOtherGoods ? before : count, outcome: 'alreadyCounted'};
  }
  if (scan.kind === 'unreadable') return {scan, count, outcome: 'unreadable'};

  const {replaces: _replaces, ...stray} = scan;
  if (scan.packs === null) return {scan, count: withStray(count, stray), outcome: 'noCount'};
  if (scan.kind === 'unknown' || !expectation.takes(scan.productId))
    return {scan, count: withStray(count, stray), outcome: scan.kind};
  if (!fitsOnLine(count, scan)) return {scan, count: before, outcome: 'tooMany'};
  return {
    scan,
    count: withScan(count, scan, expectation.qtyOf(scan.productId)),
    outcome: 'counted',
  };
}
