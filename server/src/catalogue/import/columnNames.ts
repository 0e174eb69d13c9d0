import type {ImportField} from '@draybook/domain';

/** `likely` goes from the surest name to the least sure. A name that fits `never` is passed over. */
type Names = {likely: RegExp[]; never?: RegExp};

function anyWord(...words: string[]): RegExp {
  return new RegExp(String.raw`\b(${words.join('|')})\b`);
}

const BARCODE = String.raw`bar ?codes?|barras?|codbarras?|(ean|upc|gtin)\d*`;
const CASE = String.raw`case|carton|outer|box|cajas?|bultos?|(itf|dun)\d*`;
const COST = 'cost|coste|costo|purchase|buy|buying|compra';
const PRICE = 'price|precio|p ?v ?p';
const CATEGORY = 'category|categoria|family|familia|department|departamento|rubro';
const CODE = 'code|codigo|cod|id|no|n|num|number|numero|sku|ref|referencia';
const PARTY = 'vendor|supplier|brand|proveedor|marca|fabricante';
const DATE = 'date|fecha';

const namesOf: Record<ImportField, Names> = {
  name: {
    likely: [
      /^((product|item) )?name$|^nombre( del?)?( producto| articulo)?$/,
      /\b(product|item) (long |full )?(name|description|desc)\b/,
      anyWord('description|descripcion|denominacion'),
      /^(products?|items?|articles?|productos?|articulos?|title)$/,
      anyWord('name|nombre'),
    ],
    never: anyWord(CATEGORY, CODE, PARTY),
  },
  barcode: {likely: [anyWord(BARCODE), /^(code|codigo)$/], never: anyWord(CASE)},
  price: {
    likely: [/^(unit )?price$|^precio( unitario)?$/, anyWord(PRICE, 'retail')],
    never: anyWord(CASE, COST, CODE, BARCODE, DATE, 'old|previous|anterior'),
  },
  cost: {likely: [anyWord(COST)], never: anyWord(CASE, CODE, DATE)},
  category: {likely: [anyWord(CATEGORY), /^(group|grupo|type|tipo)$/], never: anyWord(CODE)},
  unit: {likely: [/^((sales? )?unit( of measure)?|uom|unidad( de (medida|venta))?|envase)$/]},
  caseSize: {
    likely: [
      /\b(case|pack) (size|qty|quantity|pack)\b/,
      /\b(units|bottles|qty|unidades|uds?|botellas|piezas) (per |por |x )?(case|box|caja)\b/,
      /^pack$/,
    ],
    never: anyWord('inner'),
  },
  caseBarcode: {
    likely: [
      anyWord(`(${CASE}) (${BARCODE})`, `(${BARCODE}|codigo) (de )?(la )?(${CASE})`),
      /^(itf|dun) ?(14)?$/,
    ],
  },
};

/** "Código_deBarras " is "codigo de barras". */
function wordsOf(column: string): string {
  return column
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
}

/** The column whose English or Spanish name best fits a field. */
export function guessColumn(field: ImportField, columns: string[]): string | undefined {
  const {likely, never} = namesOf[field];
  const candidates = columns
    .map(column => ({column, words: wordsOf(column)}))
    .filter(({words}) => !never?.test(words));
  return likely.flatMap(name => candidates.filter(({words}) => name.test(words)))[0]?.column;
}

const {compare} = new Intl.Collator('en', {sensitivity: 'base', ignorePunctuation: true});

/** The column of this name, give or take letter case, accents, spaces and punctuation. */
export function findColumn(name: string, columns: string[]): string | undefined {
  return columns.includes(name) ? name : columns.find(column => compare(column, name) === 0);
}
