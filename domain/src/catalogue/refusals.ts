export type CatalogueRefusal =
  | {code: 'barcodeTaken'; barcode: string; name: string}
  | {code: 'productArchived'; name: string}
  | {code: 'tooManyBarcodes'}
  | {code: 'fileTooLarge'; megabytes: number}
  | {code: 'tooManyRows'; rows: number}
  | {code: 'strayQuote'; row: number}
  | {code: 'sheetTooLarge' | 'unreadableFile' | 'emptyFile' | 'noHeader'};
