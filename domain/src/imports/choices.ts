export const importLimits = {megabytes: 20, bytes: 20 * 1024 * 1024, rows: 100_000} as const;

export const importKinds = ['products', 'customers', 'stock'] as const;

export type ImportKind = (typeof importKinds)[number];

/** What the columns of each kind of file can feed. They are guessed in this order. */
const fieldsOfEachKind = {
  products: [
    'name',
    'barcode',
    'itemNumber',
    'price',
    'cost',
    'category',
    'unit',
    'supplier',
    'lowStockQty',
    'caseSize',
    'caseBarcode',
    'casePrice',
    'caseCost',
    'packaging',
    'deposit',
    'casePackaging',
    'caseDeposit',
    'capsPerUnit',
    'archived',
  ],
  customers: [
    'name',
    'customerNumber',
    'phone',
    'contact',
    'address',
    'driverNote',
    'route',
    'priceList',
    'creditLimit',
    'openingBalance',
    'balanceDate',
    'packagingHeld',
    'latitude',
    'longitude',
    'archived',
  ],
  stock: ['barcode', 'itemNumber', 'name', 'qty', 'cases', 'warehouse'],
} as const;

export type FieldOf<Kind extends ImportKind> = (typeof fieldsOfEachKind)[Kind][number];
export type ImportField = FieldOf<ImportKind>;

export const importFields: Record<ImportKind, readonly ImportField[]> = fieldsOfEachKind;

export type FieldGroup = [ImportField, ...ImportField[]];

/** A file needs a column for at least one field of each group. */
export const neededFields: Record<ImportKind, FieldGroup[]> = {
  products: [['name'], ['barcode', 'itemNumber'], ['price']],
  customers: [['name']],
  stock: [
    ['barcode', 'itemNumber', 'name'],
    ['qty', 'cases'],
  ],
};

/** The column that feeds each field. In a request, '' means none, and a field left out is guessed. */
export type ColumnMapping = Partial<Record<ImportField, string>>;

export function unmappedGroups(kind: ImportKind, mapping: ColumnMapping): FieldGroup[] {
  return neededFields[kind].filter(group => !group.some(field => mapping[field]));
}

/** What a file may leave open, with the possible answers. */
export const importQuestions = {
  /** Whether 5.990 is about six, or about six thousand. */
  decimalMark: ['point', 'comma'],
  /** Whether 03/04/2026 is in April or in March. */
  dateOrder: ['dayFirst', 'monthFirst'],
  /** Whether a new barcode under a known name is another product, or corrects that one. */
  knownNames: ['add', 'correct'],
} as const;

export type ImportQuestion = keyof typeof importQuestions;
export type AnswerTo<Question extends ImportQuestion> = (typeof importQuestions)[Question][number];

export type ImportOptions = {[Question in ImportQuestion]?: AnswerTo<Question>} & {
  /** The only sheet of a workbook to read. */
  sheet?: string;
  /** For products: the list that the price columns feed, in place of the standard prices. */
  priceListId?: string;
  /** For stock: where the goods are, unless a row names its own warehouse. */
  warehouseId?: string;
  /** What an opening balance or a count says that it is. */
  reason?: string;
};

export type ImportChoices = ColumnMapping & ImportOptions;
