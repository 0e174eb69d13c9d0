import {
  field,
  groupBy,
  loadsHoldingUp,
  MOST_COUNTED_LINES,
  nameKey,
  onlyFixedWarehouse,
  shelfKeyOf,
  stockOf,
  type ImportedStock,
  type Product,
  type StockCountPayload,
  type Warehouse,
} from '@draybook/domain';
import {randomUUID} from 'node:crypto';
import {batchesOf} from '../../database/batchesOf';
import {HttpProblem} from '../../http/problems';
import {readNumber} from '../cells/barcodeCells';
import {isFault, type Line} from '../Line';
import {NamedRows} from '../NamedRows';
import type {Plan, PlanContext} from '../Plan';
import {Catalogue} from '../products/Catalogue';
import {unitsReader} from './units';

type Shelved = Omit<ImportedStock, 'outcome'> & {firstRow: number};

/** By barcode, then by item number. Only a row that has neither goes by its name. */
function productOf(line: Line, catalogue: Catalogue): Product | undefined {
  const [code, number] = [catalogue.readBarcode(line), readNumber(line.cell('itemNumber'))];
  const found =
    (isFault(code) ? undefined : catalogue.withUnitBarcode(code, line)) ??
    (isFault(number)
      ? undefined
      : (catalogue.withItemNumber(number, line) ?? catalogue.withUnitBarcode(number, line)));
  if (found) return found;
  if (!isFault(code))
    return line.skip('barcode', {
      reason: catalogue.holderOf(code) ? 'isCaseBarcode' : 'unknownProduct',
    });
  if (code.reason !== 'missing') return line.skip('barcode', code);
  if (!isFault(number)) return line.skip('itemNumber', {reason: 'unknownProduct'});
  return line.required<Product>('name', cell => {
    const [product, other] = catalogue.named(String(cell));
    return other ? {reason: 'severalProducts'} : (product ?? {reason: 'unknownProduct'});
  });
}

/** The warehouse that was asked for, or else the company's only fixed one. */
function usualWarehouseOf({books, options: {warehouseId}}: PlanContext): Warehouse | undefined {
  if (warehouseId && !books.warehouses[warehouseId]) {
    throw new HttpProblem(400, 'invalid', 'This company has no such warehouse.');
  }
  return warehouseId ? books.warehouses[warehouseId] : onlyFixedWarehouse(books.warehouses);
}

function entryOf({firstRow, ...shelf}: Shelved): ImportedStock {
  if (shelf.qty === shelf.oldQty) return {...shelf, outcome: 'unchanged'};
  return {...shelf, outcome: shelf.oldQty === 0 ? 'created' : 'updated'};
}

function countsOf(entries: ImportedStock[], reason: string): StockCountPayload[] {
  const counts: StockCountPayload[] = [];
  for (const [warehouseId, own] of groupBy(entries, entry => entry.warehouseId)) {
    const counted = own.map(({productId, qty}) => ({productId, qtyCounted: qty}));
    for (const lines of batchesOf(counted, MOST_COUNTED_LINES))
      counts.push({id: randomUUID(), warehouseId, reason, lines});
  }
  return counts;
}

/** The file is a count made now. Rows of one product, such as its lots or its bins, are added up. */
export function planStock(lines: Line[], context: PlanContext): Plan {
  const {books, options, actor} = context;
  const catalogue = new Catalogue(Object.values(books.products), lines);
  const warehouses = new NamedRows(books.warehouses, nameKey);
  const usual = usualWarehouseOf(context);
  const rows = lines.map(line => ({line, product: productOf(line, catalogue)}));
  const unitsOf = unitsReader(rows, context);
  const holdUps = new Map(Object.keys(books.warehouses).map(id => [id, loadsHoldingUp(books, id)]));
  const shelves = new Map<string, Shelved>();

  function warehouseOf(line: Line): Warehouse | undefined {
    const name = String(line.cell('warehouse'));
    return (
      (name ? warehouses.find(name) : usual) ?? line.skip('warehouse', {reason: 'unknownWarehouse'})
    );
  }

  function shelve(
    line: Line,
    warehouseId: string,
    {id: productId, name}: Product,
    units: number,
  ): void {
    const id = shelfKeyOf({warehouseId, productId});
    const {qty, firstRow} = shelves.get(id) ?? {qty: 0, firstRow: line.number};
    if (holdUps.get(warehouseId)?.(productId, actor.at))
      return line.skip('qty', {reason: 'onPendingLoad'});
    if (!field.qty.safeParse(qty + units).success) return line.skip('qty', {reason: 'notAQty'});
    if (shelves.has(id)) line.warn('qty', {reason: 'addedUp', firstRow});
    const oldQty = stockOf(books.stock, warehouseId, productId);
    shelves.set(id, {id, name, productId, warehouseId, qty: qty + units, oldQty, firstRow});
  }

  for (const {line, product} of rows) {
    const warehouse = warehouseOf(line);
    const units = product && unitsOf(line, product);
    if (product && warehouse && units !== undefined) shelve(line, warehouse.id, product, units);
  }
  const entries = [...shelves.values()].map(entryOf);
  return {entries, changes: {}, stockCounts: countsOf(entries, options.reason ?? 'Opening stock')};
}
