import type {Product} from '@draybook/domain';
import {markedAsText} from '../../imports/files/textMark';
import {money} from '../csv';
import {csvFile, type Columns, type FilesOf} from '../CsvFile';
import type {Names} from '../names';
import {allOf} from '../sources';

function listPriceColumns({priceLists}: Names): Columns<Product> {
  const columns: Columns<Product> = {};
  for (const {id, name} of priceLists) {
    columns[`Price: ${name}`] = row => money(row.listPrices[id]?.priceCents);
    columns[`Case price: ${name}`] = row => money(row.listPrices[id]?.casePriceCents);
  }
  return columns;
}

export const catalogueFiles: FilesOf<'products' | 'priceLists' | 'packagingTypes' | 'capTypes'> = {
  products: [
    csvFile('products', allOf('products', 'name'), names => ({
      Name: row => row.name,
      'Item number': row => row.itemNumber,
      Barcode: row => row.barcode,
      Category: row => row.category,
      Unit: row => row.unit,
      Price: row => money(row.priceCents),
      Cost: row => money(row.costCents),
      'Case size': row => row.caseSize,
      'Case price': row => money(row.casePriceCents),
      'Case cost': row => money(row.caseCostCents),
      'Case barcodes': row =>
        row.caseBarcodes.map(({barcode, units}) => `${markedAsText(barcode)}: ${units}`).join('; '),
      Supplier: row => names.supplier(row.supplierId),
      'Low stock level': row => row.lowStockQty,
      Packaging: row => names.type(row.packagingTypeId),
      Deposit: row => money(names.packaging(row.packagingTypeId)?.depositCents),
      'Case packaging': row => names.type(row.casePackagingTypeId),
      'Case deposit': row => money(names.packaging(row.casePackagingTypeId)?.depositCents),
      'Caps per unit': row => row.capsPerUnit,
      Archived: row => row.archived,
      ...listPriceColumns(names),
    })),
  ],
  priceLists: [
    csvFile('price-lists', allOf('priceLists', 'name'), () => ({
      Name: row => row.name,
      Archived: row => row.archived,
    })),
  ],
  packagingTypes: [
    csvFile('packaging-types', allOf('packagingTypes', 'name'), () => ({
      Name: row => row.name,
      Deposit: row => money(row.depositCents),
      Archived: row => row.archived,
    })),
  ],
  capTypes: [csvFile('cap-types', allOf('capTypes', 'name'), () => ({Name: row => row.name}))],
};
