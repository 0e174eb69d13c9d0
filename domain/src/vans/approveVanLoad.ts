import {warehouseRoles} from '../accounts/member';
import type {Approvable, Approval} from '../approvals/decision';
import {mustFind, type Books, type Changes} from '../books';
import {openDeliveriesOn} from '../deliveries/delivery';
import type {Actor} from '../documents';
import {postEmpties} from '../empties/balances';
import {emptiesOfUnload} from '../empties/moves';
import {Refused} from '../refusal';
import {movesInto, movesOutOf, ofDamaged, type ShelfCount, type StockMove} from '../stock/moves';
import {levelOf, stockOf} from '../stock/stock';
import {checkedLines, type Checked} from './checkedLines';
import {heldOnVan, takenOffVan} from './holdings';
import {sourceOf, targetOf, type VanLoad} from './vanLoad';

type CheckedGoods = (Checked & {productId: string})[];

function movesOf(load: VanLoad, lines: CheckedGoods): StockMove[] {
  const isLoad = load.direction === 'load';
  const cause = {kind: isLoad ? 'vanLoad' : 'vanUnload', documentId: load.id} as const;
  const moved = lines.map(({productId, qtyScanned}) => ({productId, qty: qtyScanned}));
  return [...movesOutOf(sourceOf(load), moved, cause), ...movesInto(targetOf(load), moved, cause)];
}

/** A line with missing goods says what is left on the van, as a count does. */
function countsOf(
  {id, vanId}: VanLoad,
  lines: CheckedGoods,
  books: Books,
  at: string,
): ShelfCount[] {
  const open = openDeliveriesOn(books, mustFind(books, 'warehouses', vanId));
  const deliveriesApart = open.map(delivery => delivery.id);
  const count = {warehouseId: vanId, kind: 'vanLoss', documentId: id, at, deliveriesApart} as const;
  return lines
    .filter(line => line.qtyMissing > 0)
    .map(({productId, qtyScanned, qtyMissing}) => ({
      ...count,
      productId,
      qty: stockOf(books.stock, vanId, productId) - qtyScanned - qtyMissing,
    }));
}

function restOf(lines: Checked[]): VanLoad['rest'] {
  if (lines.some(line => line.qtyMissing > 0)) return 'missing';
  return lines.some(line => line.qtyScanned < line.qtyRequested) ? 'onVan' : null;
}

function approveUnload(load: VanLoad, books: Books, at: string, approval: Approval): Changes {
  const {vanId} = load;
  const {rest} = approval;
  const held = heldOnVan(books, vanId);
  const lines = checkedLines('productId', load.lines, approval.lines, {
    heldOf: id => stockOf(books.stock, vanId, id),
    rest,
  });
  const damaged = checkedLines('productId', load.damaged, approval.damaged, {
    heldOf: id => levelOf(books.stock, vanId, id).damaged,
    rest,
  });
  const empties = checkedLines('typeId', load.empties, approval.empties, {
    heldOf: id => held[id] ?? 0,
    rest,
  });
  // Another unload, or a rejected recovery, may have taken them off since the request.
  if (empties.some(line => line.qtyScanned > (held[line.typeId] ?? 0)))
    throw new Refused('The van holds fewer empties than were counted.', {code: 'emptiesGone'});

  const gone = empties.map(line => ({...line, qty: line.qtyScanned + line.qtyMissing}));
  const lostDamaged = damaged.map(line => ({...line, qty: line.qtyMissing}));
  const checked = {
    ...load,
    lines,
    damaged,
    empties,
    rest: restOf([...lines, ...damaged, ...empties]),
  };
  return {
    vanLoads: [checked],
    vanHoldings: gone.length > 0 ? [takenOffVan(books, vanId, gone)] : [],
    ...postEmpties(emptiesOfUnload(checked), books),
    stockMoves: [
      ...movesOf(load, lines),
      ...ofDamaged(movesOf(load, damaged)),
      ...ofDamaged(movesOutOf(vanId, lostDamaged, {kind: 'vanLoss', documentId: load.id})),
    ],
    shelfCounts: countsOf(load, lines, books, at),
  };
}

/** What was scanned moves, whatever was requested. */
function approve(requested: VanLoad, books: Books, {at}: Actor, approval: Approval): Changes {
  for (const {productId} of approval.lines ?? []) mustFind(books, 'products', productId);
  const load: VanLoad = {...requested, status: 'approved', finishedAt: at};
  if (load.direction === 'unload') return approveUnload(load, books, at, approval);

  const lines = checkedLines('productId', load.lines, approval.lines, null);
  return {vanLoads: [{...load, lines}], stockMoves: movesOf(load, lines)};
}

export const vanLoadApproval: Approvable<VanLoad> = {
  roles: warehouseRoles,
  isWaiting: load => load.status === 'pending',
  approve,
  reject: (load, _books, {at}) => ({vanLoads: [{...load, status: 'rejected', finishedAt: at}]}),
};
