export type ImportRefusal =
  | {code: 'fileTooLarge'; megabytes: number}
  | {code: 'tooManyRows'; rows: number}
  | {code: 'strayQuote'; row: number}
  | {code: 'sheetTooLarge' | 'unreadableFile' | 'emptyFile' | 'noHeader'};
