import {mustFind, partsOf, type CasedLine, type Product, type Tally} from '@draybook/domain';
import type {PricedType} from '../reports/deposits';
import type {Desk} from './Desk';
import {joined, table, type Block, type Cell, type Party} from './Paper';

export async function nameIn(
  {read}: Desk,
  named: 'members' | 'warehouses',
  id: string | null,
): Promise<string> {
  return (await read.one(named, id))?.name ?? '';
}

export type ProductOf = (line: {productId: string}) => Product;

/** Reads the products of these lines, and returns the way to look one up. */
export async function productsOn(
  {read}: Desk,
  lines: readonly {productId: string}[],
): Promise<ProductOf> {
  await read.many(
    'products',
    lines.map(line => line.productId),
  );
  return line => mustFind(read.books, 'products', line.productId);
}

export async function supplierParty({read, words}: Desk, id: string): Promise<Party> {
  await read.one('suppliers', id);
  const {name, phone} = mustFind(read.books, 'suppliers', id);
  return {label: words.supplier, name, details: [phone]};
}

export async function storeParty({read, words}: Desk, id: string): Promise<Party> {
  await read.one('customers', id);
  const {name, address, contact, phone, customerNumber} = mustFind(read.books, 'customers', id);
  const number = customerNumber && `${words.customerNumber}: ${customerNumber}`;
  const details = [...address.split('\n'), joined([contact, phone]), number];
  return {label: words.customer, name, details};
}

export function productCell({name, itemNumber, barcode}: Product): Cell {
  return [name, joined([itemNumber, barcode])];
}

/** 51 units in cases of 24 are "2 × 24 + 3", and what is left of a broken case is "22/24". */
export function inCases({count}: Desk, line: CasedLine): string {
  const {cases, broken, loose} = partsOf(line);
  if (!line.caseSize || cases + broken === 0) return '';
  const size = count(line.caseSize);
  return joined(
    [
      cases > 0 && `${count(cases)} × ${size}`,
      broken > 0 && `${count(broken)}/${size}`,
      loose > 0 && count(loose),
    ],
    ' + ',
  );
}

export function moneyIfAny({money}: Desk, cents: number | null | undefined): string {
  return typeof cents === 'number' ? money(cents) : '';
}

export function countIfAny({count}: Desk, qty: number | undefined): string {
  return qty ? count(qty) : '';
}

export function packagingTable(desk: Desk, held: Tally, types: PricedType[]): Block[] {
  const {words, money, count} = desk;
  const rows = types
    .map(type => ({...type, qty: held[type.typeId] ?? 0}))
    .filter(row => row.qty !== 0)
    .sort((a, b) => a.name.localeCompare(b.name));
  return table(
    rows,
    [
      [words.packaging, 'words', row => row.name],
      [words.pieces, 'figure', row => count(row.qty)],
      [words.depositEach, 'figure', row => money(row.centsEach)],
      [words.deposit, 'figure', row => money(row.qty * row.centsEach)],
    ],
    words.packagingHeld,
  );
}
