import type {Changes} from '../books';
import type {Actor} from '../documents';
import type {Matter} from '../notices/matters';
import {noticeAbout, type ManagerNotice} from '../notices/notice';
import {Refused} from '../refusal';
import type {CountMark, Ledger, NewEntry} from './ledger';
import {moveDocuments, type StockMove} from './moves';
import {Posting, type Shortfall} from './Posting';
import type {Stock, StockLevels} from './stock';
import {withFindings} from './stockCount';

/** A rule's changes, with the levels, ledger rows and notices that follow from them. */
export type Posted = Changes & {stock: Stock[]; entries: NewEntry[]; marks: CountMark[]};

function mustLackNothing(code: 'stockShort' | 'damagedShort', lines: Shortfall[]): void {
  if (lines.length > 0) throw new Refused('There is not enough stock.', {code, lines});
}

function noticeOf(move: StockMove, matter: Matter, actor: Actor): ManagerNotice {
  const {kind, documentId: id, warehouseId} = move;
  return noticeAbout(moveDocuments[kind], {id, warehouseId}, matter, actor);
}

function lossNoticesOf({explainedLosses}: Posting, actor: Actor): ManagerNotice[] {
  const [first] = explainedLosses;
  const lines = explainedLosses.map(({productId, qty}) => ({productId, qty}));
  return first ? [noticeOf(first, {kind: 'lossReduced', lines}, actor)] : [];
}

/** Runs after every rule, on the phone and on the server, so no rule checks stock itself. */
export function postStock(
  changes: Changes,
  levels: StockLevels,
  ledger: Ledger,
  actor: Actor,
): Posted {
  const {stockNeeded = [], reservations = [], stockMoves = [], shelfCounts = []} = changes;
  const posting = new Posting(levels, ledger, actor);
  for (const line of stockNeeded) posting.need(line);
  for (const line of reservations) posting.reserve(line);
  for (const count of changes.countsTakenBack ?? []) posting.takeBack(count);
  for (const move of stockMoves) posting.move(move);
  for (const count of shelfCounts) posting.count(count);

  const handedOver = stockMoves.find(move => move.handedOver);
  const lines = posting.shortForSale();
  if (!handedOver) mustLackNothing('stockShort', lines);
  mustLackNothing('stockShort', posting.shortOfGoods());
  mustLackNothing('damagedShort', posting.shortOfDamaged());

  const notices = [...(changes.notices ?? []), ...lossNoticesOf(posting, actor)];
  if (handedOver && lines.length > 0) {
    const refusal = {code: 'stockReserved', lines} as const;
    notices.push(noticeOf(handedOver, {kind: 'overridden', refusal}, actor));
  }
  const {entries, marks} = posting;
  const postedIds = new Set(shelfCounts.map(count => count.documentId));
  const stockCounts = changes.stockCounts?.map(count =>
    postedIds.has(count.id) ? withFindings(count, posting) : count,
  );
  return {...changes, stockCounts, notices, stock: posting.levelsAfter(), entries, marks};
}
