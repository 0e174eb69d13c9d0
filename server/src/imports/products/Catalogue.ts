import {
  barcodeKey,
  groupBy,
  keyedBarcodesOf,
  nameKey,
  type CellFault,
  type Product,
} from '@draybook/domain';
import {bareCode, codeReader, isReadable} from '../cells/barcodeCells';
import type {Cell} from '../files/sheet';
import {cellsOf, type Line} from '../Line';
import {fullerOf, NumberIndex} from '../NumberIndex';

/** The company's products, by each thing that a file's rows may call them. */
export class Catalogue {
  private readonly holders = new Map<string, Product>();
  private readonly byBarcode: NumberIndex<Product>;
  private readonly byItemNumber: NumberIndex<Product>;
  private readonly byName: Map<string, Product[]>;
  private readonly readNewCode: (cell: Cell) => string | CellFault;

  constructor(products: Product[], lines: Line[]) {
    for (const product of products) {
      for (const {key} of keyedBarcodesOf(product)) this.holders.set(key, product);
    }
    this.byBarcode = new NumberIndex(products, product => product.barcode);
    this.byItemNumber = new NumberIndex(products, product => product.itemNumber);
    this.byName = groupBy(products, product => nameKey(product.name));
    this.readNewCode = codeReader(
      cellsOf(lines, 'barcode'),
      products.map(product => product.barcode),
    );
  }

  /** A code that a product has is taken as written. Only another may need mending. */
  readBarcode(line: Line): string | CellFault {
    const cell = line.cell('barcode');
    const written = bareCode(cell);
    const known = this.byBarcode.find(written, line, 'barcode');
    return known && isReadable(written) ? fullerOf(known.barcode, written) : this.readNewCode(cell);
  }

  /** The product that has this code, on its unit or on a case. */
  holderOf(barcode: string): Product | undefined {
    return this.holders.get(barcodeKey(barcode));
  }

  withUnitBarcode(barcode: string, line: Line): Product | undefined {
    const holder = this.holderOf(barcode);
    if (!holder) return this.byBarcode.find(barcode, line, 'barcode');
    return barcodeKey(holder.barcode) === barcodeKey(barcode) ? holder : undefined;
  }

  withItemNumber(itemNumber: string, line: Line): Product | undefined {
    return this.byItemNumber.find(itemNumber, line, 'itemNumber');
  }

  named(name: string): Product[] {
    return this.byName.get(nameKey(name)) ?? [];
  }
}
