import {z} from 'zod';
import {mustBeNew, mustFind, type Books, type Changes} from '../books';
import {newDocument, type Actor, type Document} from '../documents';
import * as field from '../fields';
import {movesInto} from './stock';
import {mustReach} from './warehouse';

/** One count may cover a whole warehouse, so it holds more lines than other documents. */
export const MOST_COUNTED_LINES = 10_000;

const stockCountLine = z.object({
  productId: field.id,
  /** The stock that the phone showed when the line was counted. */
  qtyShown: field.wholeNumber(0, 1_000_000_000),
  qtyCounted: field.qty,
});

export const stockCountPayload = z.object({
  id: field.id,
  warehouseId: field.id,
  reason: field.reason,
  lines: z
    .array(stockCountLine)
    .min(1, 'noLines')
    .max(MOST_COUNTED_LINES, 'tooManyLines')
    .refine(field.namesEachOnce('productId'), 'repeatedProduct'),
});

export type StockCountLine = z.infer<typeof stockCountLine>;
export type StockCountPayload = z.infer<typeof stockCountPayload>;
export type StockCount = Document & StockCountPayload;

export function differenceOf(line: StockCountLine): number {
  return line.qtyCounted - line.qtyShown;
}

/** Posts the differences and not the counts, so sales made in between are kept. */
export function postStockCount(payload: StockCountPayload, books: Books, actor: Actor): Changes {
  const {id, warehouseId, lines} = payload;
  mustBeNew(books, 'stockCounts', id);
  mustReach(books, warehouseId, actor);
  for (const line of lines) mustFind(books, 'products', line.productId);

  const differences = lines.map(line => ({...line, qty: differenceOf(line)}));
  return {
    stockCounts: [{...newDocument(id, actor), ...payload, finishedAt: actor.at}],
    stockMoves: movesInto(warehouseId, differences, {kind: 'stockCount', documentId: id}),
  };
}
