import {z} from 'zod';
import {undecided, type Approval, type Decision} from '../approvals/decision';
import {mustBeNew, mustFind, type Books, type Changes} from '../books';
import {newDocument, type Actor, type Document} from '../documents';
import * as field from '../fields';
import {limits} from '../limits';
import {groupBy} from '../lists';
import {Refused} from '../refusal';
import {mustBeFixedWarehouse, mustReach} from '../stock/warehouse';
import {heldOnVan} from './holdings';

export const vanDirections = ['load', 'unload'] as const;

const requestedGoods = z
  .array(z.object({productId: field.id, qtyRequested: field.positiveQty}))
  .max(limits.lines, 'tooManyLines')
  .refine(field.namesEachOnce('productId'), 'repeatedProduct');

export const vanLoadPayload = z
  .object({
    id: field.id,
    vanId: field.id,
    /** The fixed warehouse at the other end. */
    warehouseId: field.id,
    direction: z.enum(vanDirections),
    lines: requestedGoods,
    /** Damaged goods. Only an unload has them. */
    damaged: requestedGoods.optional(),
    /** Recovered packaging and caps. Only an unload has them. */
    empties: z
      .array(z.object({typeId: field.id, qtyRequested: field.positiveQty}))
      .max(limits.lines, 'tooManyLines')
      .refine(field.namesEachOnce('typeId'), 'invalid'),
  })
  .refine(
    load => load.direction === 'unload' || (load.empties.length === 0 && !load.damaged?.length),
    {
      error: 'invalid',
      path: ['empties'],
    },
  )
  .refine(load => load.lines.length + load.empties.length + (load.damaged?.length ?? 0) > 0, {
    error: 'noLines',
    path: ['lines'],
  });

export type VanLoadPayload = z.infer<typeof vanLoadPayload>;

/** `qtyScanned` is null until the load is approved. */
type Compared = {qtyRequested: number; qtyScanned: number | null; qtyMissing?: number};

export type VanLoad = Document &
  Omit<VanLoadPayload, 'lines' | 'damaged' | 'empties'> &
  Decision & {
    lines: (Compared & {productId: string})[];
    damaged: (Compared & {productId: string})[];
    /** `wasMissing` marks a loss that a recovery has changed since, perhaps to none. */
    empties: (Compared & {typeId: string; wasMissing?: boolean})[];
    status: 'pending' | 'approved' | 'rejected' | 'withdrawn';
    rest: NonNullable<Approval['rest']> | null;
  };

type Way = Pick<VanLoad, 'direction' | 'vanId' | 'warehouseId'>;

export function sourceOf(load: Way): string {
  return load.direction === 'load' ? load.warehouseId : load.vanId;
}

export function targetOf(load: Way): string {
  return load.direction === 'load' ? load.vanId : load.warehouseId;
}

/**
 * While a load waits for its decision, nobody can say at which end its goods are. This finds the
 * load that keeps a product out of a count of this place at a moment.
 */
export function loadsHoldingUp(
  books: Pick<Books, 'vanLoads'>,
  placeId: string,
): (productId: string, at: string) => VanLoad | undefined {
  const lines = Object.values(books.vanLoads)
    .filter(load => load.vanId === placeId || load.warehouseId === placeId)
    .flatMap(load => load.lines.map(({productId}) => ({productId, load})));
  const perProduct = groupBy(lines, line => line.productId);
  return (productId, at) =>
    perProduct
      .get(productId)
      ?.find(({load}) => load.createdAt <= at && (!load.finishedAt || at < load.finishedAt))?.load;
}

function mustHoldEmpties({vanId, empties}: VanLoadPayload, books: Books): void {
  for (const {typeId, qtyRequested} of empties) {
    const {name} = books.capTypes[typeId] ?? mustFind(books, 'packagingTypes', typeId);
    const held = heldOnVan(books, vanId)[typeId] ?? 0;
    if (qtyRequested > held)
      throw new Refused('The van holds fewer of these.', {code: 'emptiesShort', name, held});
  }
}

/** No stock moves yet, but the goods have to be there. */
export function requestVanLoad(payload: VanLoadPayload, books: Books, actor: Actor): Changes {
  mustBeNew(books, 'vanLoads', payload.id);
  if (mustReach(books, payload.vanId, actor).type !== 'van')
    throw new Refused('This needs a van.', {code: 'needsVan'});
  mustBeFixedWarehouse(books, payload.warehouseId);
  const {damaged = []} = payload;
  for (const line of [...payload.lines, ...damaged]) mustFind(books, 'products', line.productId);
  mustHoldEmpties(payload, books);

  const load: VanLoad = {
    ...newDocument(payload.id, actor),
    ...payload,
    ...undecided,
    lines: payload.lines.map(line => ({...line, qtyScanned: null})),
    damaged: damaged.map(line => ({...line, qtyScanned: null})),
    empties: payload.empties.map(line => ({...line, qtyScanned: null})),
    status: 'pending',
    rest: null,
  };
  const stockNeeded = load.lines.map(({productId, qtyRequested}) => ({
    warehouseId: sourceOf(load),
    productId,
    qty: qtyRequested,
  }));
  return {vanLoads: [load], stockNeeded};
}
