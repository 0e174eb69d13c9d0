import {z} from 'zod';
import {mustBeNew, mustFind, type Books, type Changes} from '../books';
import {newDocument, type Actor} from '../documents';
import * as field from '../fields';
import {sumOf} from '../lists';
import {mustBeFixedWarehouse} from '../stock/warehouse';
import {
  countFollowing,
  emptiesOf,
  postEmpties,
  type EmptiesCount,
  type EmptiesMove,
} from './balances';
import {emptiesMovedAfter} from './moves';
import {mustBePackaging, mustBePackagingOrCaps, typeCounts} from './typeCounts';

const counted = z.object({
  id: field.id,
  /** A type that is left out keeps its figure. */
  lines: typeCounts.min(1, 'nothingCounted'),
  note: field.note.optional(),
});

export const emptiesCountPayload = counted.extend({warehouseId: field.id});
export const supplierStatementPayload = counted.extend({supplierId: field.id});

export type EmptiesCountPayload = z.infer<typeof emptiesCountPayload>;
export type SupplierStatementPayload = z.infer<typeof supplierStatementPayload>;

/** Works back to a moment from the next figure that is known: a later count's, or today's. */
function bookedAt(moment: Omit<EmptiesMove, 'qty'>, later: EmptiesMove[], books: Books): number {
  const {holderId, typeId} = moment;
  const next = countFollowing(moment, books);
  const known = next
    ? next.lines.find(line => line.typeId === typeId)?.qtyBooked
    : emptiesOf(books, holderId)[typeId];
  const between = later.filter(
    move => move.typeId === typeId && (!next || move.at <= next.createdAt),
  );
  return (known ?? 0) - sumOf(between, move => move.qty);
}

function postCount(
  payload: EmptiesCountPayload | SupplierStatementPayload,
  holderId: string,
  books: Books,
  actor: Actor,
): Changes {
  mustBeNew(books, 'emptiesCounts', payload.id);
  const {at} = actor;
  const later = emptiesMovedAfter(books, holderId, at);
  const count: EmptiesCount = {
    ...newDocument(payload.id, actor),
    warehouseId: null,
    supplierId: null,
    ...payload,
    note: payload.note ?? '',
    lines: payload.lines.map(({typeId, qty}) => ({
      typeId,
      qty,
      qtyBooked: bookedAt({holderId, typeId, at}, later, books),
    })),
    finishedAt: at,
  };
  const differences = count.lines.map(({typeId, qty, qtyBooked}) => ({
    holderId,
    at,
    typeId,
    qty: qty - qtyBooked,
  }));
  const {emptiesBalances, emptiesCounts} = postEmpties(differences, books);
  return {emptiesBalances, emptiesCounts: [...emptiesCounts, count]};
}

/** Says what packaging and caps a warehouse held at that moment. */
export function countEmpties(payload: EmptiesCountPayload, books: Books, actor: Actor): Changes {
  mustBeFixedWarehouse(books, payload.warehouseId);
  mustBePackagingOrCaps(books, payload.lines);
  return postCount(payload, payload.warehouseId, books, actor);
}

/** Says what a supplier was owed at that moment, such as on the first day. */
export function agreeStatement(
  payload: SupplierStatementPayload,
  books: Books,
  actor: Actor,
): Changes {
  mustFind(books, 'suppliers', payload.supplierId);
  mustBePackaging(books, payload.lines);
  return postCount(payload, payload.supplierId, books, actor);
}
