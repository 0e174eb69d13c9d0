import type {ProductFields} from '../catalogue/product';
import type {Customer} from '../customers/customer';
import type {ColumnMapping, ImportField, ImportQuestion} from './choices';

export const importOutcomes = ['created', 'updated', 'unchanged'] as const;

export type ImportOutcome = (typeof importOutcomes)[number];

/** What is wrong with one cell, or worth a look. */
export type CellFault =
  | {
      reason:
        | 'noColumn'
        | 'extraCells'
        | 'totalRow'
        | 'missing'
        | 'tooLong'
        | 'notAnAmount'
        | 'ambiguousAmount'
        | 'rounded'
        | 'notACount'
        | 'notAQty'
        | 'notYesOrNo'
        | 'notADate'
        | 'ambiguousDate'
        | 'futureDate'
        | 'notABarcode'
        | 'wrongCheckDigit'
        | 'scientificNotation'
        | 'sharedCaseBarcode'
        | 'noCaseSize'
        | 'belowCases'
        | 'casePriceKept'
        | 'tooManyBarcodes'
        | 'notAPhone'
        | 'notAPosition'
        | 'newRoute'
        | 'routeFull'
        | 'newPriceList'
        | 'tooManyPriceLists'
        | 'alreadyTrading'
        | 'unknownPackaging'
        | 'notPackaging'
        | 'unknownProduct'
        | 'isCaseBarcode'
        | 'severalProducts'
        | 'unknownWarehouse'
        | 'onPendingLoad';
    }
  | {reason: 'repeatedBarcode' | 'repeatedNumber' | 'repeatedStore' | 'addedUp'; firstRow: number}
  | {reason: 'barcodeTaken' | 'numberTaken' | 'likelyDuplicate' | 'isArchived'; holder: string}
  | {reason: 'nameExists' | 'maybeUpcE'; code: string};

/** `row` is the number that a spreadsheet shows, `name` the row's own and `value` the cell. */
export type RowProblem = CellFault & {
  /** Given when several sheets are read. */
  sheet?: string;
  row: number;
  name: string;
  field: ImportField;
  value: string;
};

/** `changed` lists what an update changes. */
type Imported = {id: string; name: string; outcome: ImportOutcome; changed?: ImportField[]};

export type ImportedProduct = Imported & ProductFields & {oldPriceCents?: number};

/** `openingCents` is what this import adds to the store's balance. */
export type ImportedCustomer = Imported & Customer & {openingCents: number};

export type ImportedStock = Imported & {
  productId: string;
  warehouseId: string;
  qty: number;
  oldQty: number;
};

export type ImportCounts = Record<ImportOutcome | 'problems' | 'warnings', number>;

/** The names of the records that the rows refer to, and that the import makes too. */
export type AlsoAdded = Record<'suppliers' | 'packagingTypes' | 'routes' | 'priceLists', string[]>;

/** The answer of `POST /imports/<kind>/preview`. Of the three lists, it has its own kind's. */
export type ImportPreview = {
  /** Of a workbook, the sheets that aren't empty. */
  sheets: {name: string; isRead: boolean}[];
  columns: string[];
  /** The first few values of each column. */
  samples: string[][];
  mapping: ColumnMapping;
  /** What the file leaves open. Each has a query parameter of its name. */
  questions: ImportQuestion[];
  /** Of the whole file, also when `limit` cuts the lists short. */
  counts: ImportCounts;
  products?: ImportedProduct[];
  customers?: ImportedCustomer[];
  stock?: ImportedStock[];
  alsoAdded: AlsoAdded;
  /** What the whole file adds to the stores' balances. */
  openingCents: number;
  /** Rows that are skipped. */
  problems: RowProblem[];
  /** Cells that are left out or worth a look, in rows which are imported. */
  warnings: RowProblem[];
};
