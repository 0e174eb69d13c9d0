import type {ProductFields} from './product';

export const importLimits = {megabytes: 20, bytes: 20 * 1024 * 1024, rows: 100_000} as const;

export const requiredImportFields = ['name', 'barcode', 'price'] as const;
export const optionalImportFields = [
  'cost',
  'category',
  'unit',
  'caseSize',
  'caseBarcode',
] as const;
export const importFields = [...requiredImportFields, ...optionalImportFields] as const;

export const importOutcomes = ['created', 'updated', 'unchanged'] as const;

export type ImportField = (typeof importFields)[number];
export type ImportOutcome = (typeof importOutcomes)[number];

/** The column that feeds each field. In a request, '' means none, and a field left out is guessed. */
export type ColumnMapping = Partial<Record<ImportField, string>>;

/** What is wrong with one cell. */
export type CellFault =
  | {
      reason:
        | 'noColumn'
        | 'extraCells'
        | 'missing'
        | 'tooLong'
        | 'notAnAmount'
        | 'ambiguousAmount'
        | 'notACount'
        | 'notABarcode'
        | 'wrongCheckDigit'
        | 'scientificNotation'
        | 'sharedCaseBarcode'
        | 'noCaseSize'
        | 'tooManyBarcodes';
    }
  | {reason: 'repeatedBarcode'; firstRow: number}
  | {reason: 'barcodeTaken'; holder: string};

/** `row` is the number that a spreadsheet shows, `name` the row's product and `value` the cell. */
export type RowProblem = {row: number; name: string; field: ImportField; value: string} & CellFault;

export type ImportedProduct = ProductFields & {
  outcome: ImportOutcome;
  /** What an update changes. */
  changed?: ImportField[];
  oldPriceCents?: number;
};

export type ImportCounts = Record<ImportOutcome | 'problems' | 'warnings', number>;

/** The answer of `POST /imports/products/preview`. */
export type ImportPreview = {
  columns: string[];
  /** The first few values of each column. */
  samples: string[][];
  mapping: ColumnMapping;
  /** Of the whole file, also when `limit` cuts the lists short. */
  counts: ImportCounts;
  products: ImportedProduct[];
  /** Rows that are skipped. */
  problems: RowProblem[];
  /** Optional cells that are left out of a product which is imported. */
  warnings: RowProblem[];
};

export function unmappedFields(mapping: ColumnMapping): ImportField[] {
  return requiredImportFields.filter(field => !mapping[field]);
}
