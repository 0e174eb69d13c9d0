import {z} from 'zod';
import {isActiveDriver} from '../accounts/member';
import {mustFind, type Books, type Changes, type Tables} from '../books';
import type {Actor} from '../documents';
import {editableByField, mustBeWhole} from '../edits';
import * as field from '../fields';
import {Refused} from '../refusal';
import type {Replaced} from '../replaced';
import type {StockLevels} from './stock';

export const warehouseTypes = ['fixed', 'van'] as const;

const warehouseFields = z.object({
  id: field.id,
  name: field.name,
  type: z.enum(warehouseTypes),
  driverId: field.id.nullable().optional(),
  archived: z.boolean().optional(),
});

export const warehousePayload = warehouseFields.partial().extend({id: field.id});

type WarehouseFields = z.infer<typeof warehouseFields>;

export type WarehousePayload = z.infer<typeof warehousePayload>;
export type Warehouse = Required<WarehouseFields> & {
  formerDriverIds: string[];
  /** Who had the van until when, oldest first. */
  replacedDrivers: Replaced<string | null>[];
};

export function vanOf(warehouses: Tables['warehouses'], driverId: string): Warehouse | undefined {
  return Object.values(warehouses).find(warehouse => warehouse.driverId === driverId);
}

export function driverAt({driverId, replacedDrivers}: Warehouse, at: string): string | null {
  const replacedSince = replacedDrivers.find(({until}) => at < until);
  return replacedSince ? replacedSince.value : driverId;
}

/** Undefined when the company has several in use. */
export function onlyFixedWarehouse(warehouses: Tables['warehouses']): Warehouse | undefined {
  const inUse = Object.values(warehouses).filter(
    ({type, archived}) => type === 'fixed' && !archived,
  );
  return inUse.length === 1 ? inUse[0] : undefined;
}

export function mustBeFixedWarehouse(books: Books, warehouseId: string): void {
  if (mustFind(books, 'warehouses', warehouseId).type !== 'fixed') {
    throw new Refused('This needs a fixed warehouse, not a van.', {code: 'needsFixedWarehouse'});
  }
}

export function mustBeOwnVan(books: Books, warehouseId: string, userId: string): void {
  if (mustFind(books, 'warehouses', warehouseId).driverId !== userId) {
    throw new Refused('This is not your van.', {code: 'notOwnVan'});
  }
}

/** For what a driver did on the road, perhaps before hearing that the van is no longer theirs. */
export function mustHaveDriven(books: Books, vanId: string, userId: string): void {
  if (!mustFind(books, 'warehouses', vanId).formerDriverIds.includes(userId))
    mustBeOwnVan(books, vanId, userId);
}

/** A driver reaches only their own van. The other roles reach every warehouse. */
export function mustReach(books: Books, warehouseId: string, actor: Actor): Warehouse {
  if (actor.role === 'driver') mustBeOwnVan(books, warehouseId, actor.userId);
  return mustFind(books, 'warehouses', warehouseId);
}

export function mustBeDriver(books: Books, memberId: string): void {
  if (!isActiveDriver(mustFind(books, 'members', memberId))) {
    throw new Refused('This person is not an active driver.', {code: 'notADriver'});
  }
}

function holdsGoods(stock: StockLevels, warehouseId: string): boolean {
  return Object.values(stock[warehouseId] ?? {}).some(
    ({qty, reserved, damaged}) => qty + reserved + damaged > 0,
  );
}

/** Goods that reach an archived warehouse, as late work may bring them, put it in sight again. */
export function isInUse({id, archived}: Warehouse, stock: StockLevels): boolean {
  return !archived || holdsGoods(stock, id);
}

function mustBeEmpty(books: Books, warehouseId: string): void {
  const held = books.vanHoldings[warehouseId] ?? books.emptiesBalances[warehouseId];
  const empties = Object.values(held?.counts ?? {});
  if (holdsGoods(books.stock, warehouseId) || empties.some(qty => qty > 0)) {
    throw new Refused('Only an empty warehouse can be archived.', {code: 'warehouseNotEmpty'});
  }
}

export function saveWarehouse(payload: WarehousePayload, books: Books, {at}: Actor): Changes {
  const before = books.warehouses[payload.id];
  const fields = {archived: false, ...mustBeWhole(warehouseFields, {...before, ...payload})};
  if (payload.archived) mustBeEmpty(books, payload.id);
  if (before && before.type !== fields.type) {
    throw new Refused('A warehouse keeps its type.', {code: 'warehouseTypeIsSet'});
  }
  if (fields.type === 'fixed')
    return {warehouses: [{...fields, driverId: null, formerDriverIds: [], replacedDrivers: []}]};

  const driverId = fields.archived ? null : (fields.driverId ?? null);
  const drivenBy = [
    ...(before?.formerDriverIds ?? []),
    ...(before?.driverId ? [before.driverId] : []),
  ];
  const van = {
    ...fields,
    driverId,
    formerDriverIds: drivenBy.filter(id => id !== driverId),
    replacedDrivers: before?.replacedDrivers ?? [],
  };
  if (van.driverId === before?.driverId) return {warehouses: [van]};

  if (van.driverId) {
    mustBeDriver(books, van.driverId);
    const other = vanOf(books.warehouses, van.driverId);
    if (other) {
      throw new Refused('This driver already has a van.', {code: 'driverHasVan', name: other.name});
    }
  }
  // Saved again, these leave the former driver's phone and reach the new one's.
  const vanLoads = Object.values(books.vanLoads).filter(
    load => load.vanId === van.id && load.status === 'pending',
  );
  const replacedDrivers = before
    ? [...van.replacedDrivers, {value: before.driverId, until: at}]
    : [];
  return {warehouses: [{...van, replacedDrivers}], vanLoads};
}

export const editableWarehouse = editableByField('warehouses', warehouseFields);
