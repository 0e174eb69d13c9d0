import {warehouseRoles} from '../accounts/member';
import type {Approvable, Approval} from '../approvals/decision';
import {mustFind, type Books, type Changes} from '../books';
import type {Actor} from '../documents';
import {byProduct, qtyByProduct} from '../lists';
import {Refused} from '../refusal';
import {movesInto, movesOutOf, type StockMove} from '../stock/moves';
import {plus} from '../tally';
import {heldOnVan, takenOffVan} from './holdings';
import {sourceOf, targetOf, type VanLoad} from './vanLoad';

type Scanned = {qtyRequested: number; qtyScanned: number};

function shortOf(line: Scanned): number {
  return Math.max(0, line.qtyRequested - line.qtyScanned);
}

/** A product that was scanned and not requested gets a line with 0 requested. */
function scannedLines(
  load: VanLoad,
  {lines}: Approval,
  books: Books,
): (Scanned & {productId: string})[] {
  if (!lines) return load.lines.map(line => ({...line, qtyScanned: line.qtyRequested}));
  const requested = byProduct(load.lines);
  const scanned = qtyByProduct(lines.filter(line => line.qty > 0));
  return [...new Set([...requested.keys(), ...scanned.keys()])].map(productId => {
    if (!requested.has(productId)) mustFind(books, 'products', productId);
    return {
      productId,
      qtyRequested: requested.get(productId)?.qtyRequested ?? 0,
      qtyScanned: scanned.get(productId) ?? 0,
    };
  });
}

function countedEmpties(load: VanLoad, {empties}: Approval): (Scanned & {typeId: string})[] {
  const counted = empties && plus({}, empties);
  return load.empties.map(line => ({
    ...line,
    qtyScanned: counted ? (counted[line.typeId] ?? 0) : line.qtyRequested,
  }));
}

export function vanLoadMovesOf(
  load: VanLoad,
  lines: (Scanned & {productId: string})[],
): StockMove[] {
  const isLoad = load.direction === 'load';
  const cause = {kind: isLoad ? 'vanLoad' : 'vanUnload', documentId: load.id} as const;
  const moved = lines.map(({productId, qtyScanned}) => ({productId, qty: qtyScanned}));
  const missing = load.rest === 'missing' ? lines.map(line => ({...line, qty: shortOf(line)})) : [];
  return [
    ...movesOutOf(sourceOf(load), moved, cause),
    ...movesInto(targetOf(load), moved, cause),
    ...movesOutOf(load.vanId, missing, {kind: 'vanLoss', documentId: load.id}),
  ];
}

/** What was scanned moves, whatever was requested. */
function approve(requested: VanLoad, books: Books, actor: Actor, approval: Approval): Changes {
  const lines = scannedLines(requested, approval, books);
  const empties = countedEmpties(requested, approval);
  // Another unload, or a rejected recovery, may have taken them off since the request.
  const held = heldOnVan(books, requested.vanId);
  if (empties.some(line => line.qtyScanned > (held[line.typeId] ?? 0)))
    throw new Refused('The van holds fewer empties than were counted.', {code: 'emptiesGone'});

  const isShortUnload = requested.direction === 'unload' && [...lines, ...empties].some(shortOf);
  const rest = isShortUnload ? approval.rest : null;
  if (rest === undefined) {
    throw new Refused('Say whether the rest is on the van or missing.', {code: 'restUnexplained'});
  }

  const load: VanLoad = {
    ...requested,
    lines,
    empties,
    rest,
    status: 'approved',
    finishedAt: actor.at,
  };
  const gone = empties.map(line => ({
    ...line,
    qty: line.qtyScanned + (rest === 'missing' ? shortOf(line) : 0),
  }));
  return {
    vanLoads: [load],
    vanHoldings: gone.length > 0 ? [takenOffVan(books, load.vanId, gone)] : [],
    stockMoves: vanLoadMovesOf(load, lines),
  };
}

export const vanLoadApproval: Approvable<VanLoad> = {
  roles: warehouseRoles,
  isWaiting: load => load.status === 'pending',
  approve,
  reject: (load, _books, {at}) => ({vanLoads: [{...load, status: 'rejected', finishedAt: at}]}),
};
