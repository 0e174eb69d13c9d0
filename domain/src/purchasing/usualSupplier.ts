import {mustFind, type Books} from '../books';
import type {Product} from '../catalogue/product';
import type {Receipt} from './receipt';

/** The products that were taken in and had no usual supplier, with this receipt's. */
export function productsFirstSuppliedBy({lines, supplierId}: Receipt, books: Books): Product[] {
  return lines
    .filter(line => line.qty > 0)
    .map(line => mustFind(books, 'products', line.productId))
    .filter(product => product.supplierId === null)
    .map(product => ({...product, supplierId}));
}
