export type CatalogueRefusal =
  | {code: 'barcodeTaken'; barcode: string; name: string}
  | {code: 'productArchived'; name: string}
  | {code: 'tooManyBarcodes' | 'tooManyPriceLists'};
