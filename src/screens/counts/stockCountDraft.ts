import type {Level, StockCountPayload} from '@draybook/domain';
import {blankCount, countOf, uncounted} from '../../features/count';
import type {DraftOf} from '../../features/draftShapes';
import {asOnePage, valueIn, withValue} from '../../utils/pages';
import type {ExpectedLine} from '../shared/counting/ExpectedLine';

export type StockCountDraft = DraftOf<'stockCount'>;

type Line = StockCountDraft['pages'][number][string];

export type DraftLine = Line & {productId: string};

/** What the phone knows of a product's shelf right now. */
export type Sight = {at: string; qtyExpected: number; deliveriesApart: string[]};

export function blankStockCount(): StockCountDraft {
  return {...blankCount(), reason: '', uncounted: 'unchanged'};
}

/** The draft behind a count that the server refused. */
export function draftOf({id, reason, lines}: StockCountPayload): StockCountDraft {
  const counted = lines.map(line => {
    const {productId, qtyCounted: qty, qtyShown = qty, countedAt: at, deliveriesApart} = line;
    const moment = at ? {from: at, at, qtyAtFirst: qtyShown, deliveriesApart} : undefined;
    return {productId, qty, qtyExpected: qtyShown, moment};
  });
  return {...countOf(id, counted), reason, uncounted: 'unchanged'};
}

function stamped(line: Line, {at, qtyExpected, deliveriesApart}: Sight): Line {
  const {from = at, qtyAtFirst = qtyExpected} = line.moment ?? {};
  return {...line, qtyExpected, moment: {from, at, qtyAtFirst, deliveriesApart}};
}

/** Dates the lines that a change of the draft has touched. */
export function withMoments(
  before: StockCountDraft,
  after: StockCountDraft,
  sightOf: (productId: string) => Sight,
): StockCountDraft {
  const pages = after.pages.map((page, index) => {
    const earlier = before.pages[index];
    if (page === earlier) return page;
    const lines = {...page};
    for (const [id, line] of Object.entries(page))
      if (line !== earlier?.[id]) lines[id] = stamped(line, sightOf(id));
    return lines;
  });
  return after.pages === before.pages ? after : {...after, pages};
}

/** The user has looked again, so the line starts its moment afresh. */
export function withLineChecked(draft: StockCountDraft, productId: string): StockCountDraft {
  const line = {...uncounted, ...valueIn(draft.pages, productId), moment: undefined};
  return {...draft, pages: withValue(draft.pages, productId, line)};
}

/** Goods came or went while the line was being counted, or more have left since than it found. */
export function needsChecking({qty, qtyExpected, moment}: Line, level: Level): boolean {
  if (!moment) return false;
  const movedAt = level.movedAt ?? '';
  if (moment.qtyAtFirst !== qtyExpected) return true;
  return movedAt > moment.at ? qty + level.qty < qtyExpected : movedAt > moment.from;
}

/** A product that was sold beyond its stock is always in, though none of it is left to scan. */
export function linesOf(
  draft: Pick<StockCountDraft, 'pages' | 'uncounted'>,
  expected: readonly ExpectedLine[],
): DraftLine[] {
  const lines = asOnePage(draft.pages);
  const gone = expected
    .filter(line => !(line.productId in lines))
    .filter(line => draft.uncounted === 'none' || line.qtyExpected < 0)
    .map(({productId, qtyExpected}) => ({...uncounted, productId, qtyExpected}));
  return [...Object.entries(lines).map(([productId, line]) => ({...line, productId})), ...gone];
}
