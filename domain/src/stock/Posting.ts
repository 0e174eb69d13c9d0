import type {Actor} from '../documents';
import {firstCountToSee, type CountMark, type Ledger, type NewEntry} from './ledger';
import type {CountTakenBack, ShelfCount, ShelfQty, StockMove, StockMoveKind} from './moves';
import {levelOf, shelfKeyOf, type Level, type Shelf, type Stock, type StockLevels} from './stock';

export type Shortfall = Shelf & {requested: number; available: number; shortfall: number};

/** These may take only what is for sale. A count, a loss or a correction may take reserved goods. */
const takeWhatIsForSale: StockMoveKind[] = ['order', 'transferOut', 'vanLoad', 'purchaseReturn'];

/** `claimed` is what the command takes of the goods for sale, and `needed` what it only asks for. */
type Change = {before: Level; after: Stock; claimed: number; needed: number; isWritten: boolean};

/** The stock of one command, as it is worked out move by move. */
export class Posting {
  readonly entries: NewEntry[] = [];
  readonly marks: CountMark[] = [];
  /** Counts that did nothing, because their surplus may be a delivery's goods. */
  readonly doubted: ShelfCount[] = [];
  /** Late moves of goods that a count had found missing. */
  readonly explainedLosses: NewEntry[] = [];
  private readonly changes = new Map<string, Change>();

  constructor(
    private readonly levels: StockLevels,
    private readonly ledger: Ledger,
    private readonly actor: Actor,
  ) {}

  need(line: ShelfQty): void {
    this.changeOf(line).needed += line.qty;
  }

  reserve(line: ShelfQty): void {
    this.written(line).reserved += line.qty;
    this.changeOf(line).claimed += line.qty;
  }

  move(move: StockMove): void {
    const level = this.written(move);
    const fromDamaged = move.damagedFirst ? Math.min(level.damaged, -move.qty) : 0;
    const entry = this.entryOf(move, move.qty + fromDamaged, (move.damaged ?? 0) - fromDamaged);
    this.post(entry);
    if (entry.qty === 0) return;

    const count = firstCountToSee(entry, this.ledger);
    if (count) this.correct(count, entry);
    else if (takeWhatIsForSale.includes(move.kind)) this.changeOf(move).claimed -= entry.qty;
    if (!level.movedAt || level.movedAt < entry.happenedAt) level.movedAt = entry.happenedAt;
  }

  /** Stock becomes the figure plus the moves that happened later. An outdated count does nothing. */
  count(count: ShelfCount): void {
    const {qty, countedAt} = this.changeOf(count).after;
    if (countedAt && countedAt > count.at) return;
    const entry = this.entryOf(count, count.qty + this.ledger.unseenBy(count) - qty, 0);
    if (count.mayIncludeDelivery && entry.qty > 0) {
      this.doubted.push(count);
      return;
    }
    this.post(entry);
    this.marks.push({...entry, deliveriesApart: count.deliveriesApart});
    this.written(count).countedAt = count.at;
  }

  /** Undoes a count as of its own time. Goods that have left on the strength of it stay gone. */
  takeBack(count: CountTakenBack): void {
    const level = this.written(count);
    const entry = {...count, qty: -this.ledger.addedBy(count), damaged: 0};
    const later = firstCountToSee(entry, this.ledger);
    this.post(later ? entry : {...entry, qty: Math.max(entry.qty, -level.qty)});
    if (later) this.correct(later, entry);
  }

  levelsAfter(): Stock[] {
    return [...this.changes.values()].filter(each => each.isWritten).map(each => each.after);
  }

  /** Where more would leave than is there. */
  shortOfGoods(): Shortfall[] {
    return this.shortfalls(({before, after}) => [before.qty - after.qty, before.qty]);
  }

  shortOfDamaged(): Shortfall[] {
    return this.shortfalls(({before, after}) => [before.damaged - after.damaged, before.damaged]);
  }

  /** Where more is asked for than is for sale. */
  shortForSale(): Shortfall[] {
    return this.shortfalls(({after, claimed, needed}) => [
      claimed + needed,
      Math.max(0, after.qty - after.reserved + claimed),
    ]);
  }

  private shortfalls(
    figuresOf: (change: Change) => [requested: number, available: number],
  ): Shortfall[] {
    return [...this.changes.values()].flatMap(change => {
      const {warehouseId, productId} = change.after;
      const [requested, available] = figuresOf(change);
      const shortfall = requested - available;
      return shortfall > 0 ? [{warehouseId, productId, requested, available, shortfall}] : [];
    });
  }

  private entryOf(cause: StockMove | ShelfCount, qty: number, damaged: number): NewEntry {
    const {warehouseId, productId, kind, documentId, at: happenedAt = this.actor.at} = cause;
    const by = {kind, documentId, documentNumber: null, userId: this.actor.userId, happenedAt};
    return {warehouseId, productId, qty, damaged, ...by};
  }

  /** A move that a count has already seen is posted with an opposite correction to that count. */
  private correct(count: CountMark, seen: NewEntry): void {
    this.post({...count, qty: -seen.qty, damaged: 0});
    if (count.qty < 0 && seen.qty < 0)
      this.explainedLosses.push({...seen, qty: -Math.max(count.qty, seen.qty)});
  }

  private post(entry: NewEntry): void {
    if (entry.qty === 0 && entry.damaged === 0) return;
    const level = this.written(entry);
    level.qty += entry.qty;
    level.damaged += entry.damaged;
    this.entries.push(entry);
  }

  private written(shelf: Shelf): Stock {
    const change = this.changeOf(shelf);
    change.isWritten = true;
    return change.after;
  }

  private changeOf({warehouseId, productId}: Shelf): Change {
    const key = shelfKeyOf({warehouseId, productId});
    const known = this.changes.get(key);
    if (known) return known;
    const before = levelOf(this.levels, warehouseId, productId);
    const after = {...before, warehouseId, productId};
    const change = {before, after, claimed: 0, needed: 0, isWritten: false};
    this.changes.set(key, change);
    return change;
  }
}
