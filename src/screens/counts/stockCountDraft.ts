import type {StockCountLine, StockCountPayload} from '@draybook/domain';
import {blankCount, countOf, type ComparedLine} from '../../features/count';
import type {DraftOf} from '../../features/draftShapes';
import {asOnePage} from '../../utils/pages';
import type {ExpectedLine} from '../shared/counting/ExpectedLine';

/**
 * The draft holds what is really there. The posted count adds `sold`, the goods of van sales that
 * are set aside, because those sales will take them out of the books when they go through.
 */
export type StockCountDraft = DraftOf<'stockCount'>;

type Sold = Map<string, number>;

export function blankStockCount(): StockCountDraft {
  return {...blankCount(), reason: '', uncounted: 'unchanged'};
}

export function draftOf({id, reason, lines}: StockCountPayload, sold: Sold): StockCountDraft {
  const counted = lines.map(({productId, qtyCounted, qtyShown = 0}) => {
    const qtySold = Math.min(sold.get(productId) ?? 0, qtyCounted);
    return {productId, qty: qtyCounted - qtySold, qtyExpected: qtyShown - qtySold};
  });
  return {...countOf(id, counted), reason, uncounted: 'unchanged'};
}

function postedLineOf({productId, qty, qtyExpected}: ComparedLine, sold: Sold): StockCountLine {
  const qtySold = Math.max(sold.get(productId) ?? 0, -qtyExpected);
  return {productId, qtyShown: qtyExpected + qtySold, qtyCounted: qty};
}

/** A product that was sold beyond its stock is always in, though none of it is left to scan. */
export function postedLinesOf(
  draft: Pick<StockCountDraft, 'pages' | 'uncounted'>,
  expected: readonly ExpectedLine[],
  sold: Sold,
): StockCountLine[] {
  const lines = asOnePage(draft.pages);
  const counted = Object.entries(lines).map(([productId, line]) => ({...line, productId}));
  const gone = expected
    .filter(line => !(line.productId in lines))
    .filter(line => draft.uncounted === 'none' || line.qtyExpected < 0)
    .map(line => ({...line, qty: 0}));
  return [...counted, ...gone].map(line => postedLineOf(line, sold));
}
