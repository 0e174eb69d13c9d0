import type {FieldOf, ImportField, ImportKind} from '@draybook/domain';

/** `likely` goes from the surest name to the least sure. A name that fits `never` is passed over. */
type Names = {likely: RegExp[]; never?: RegExp};

function anyWord(...words: string[]): RegExp {
  return new RegExp(String.raw`\b(${words.join('|')})\b`);
}

function just(...names: string[]): RegExp {
  return new RegExp(`^(${names.join('|')})$`);
}

const BARCODE = String.raw`bar ?codes?|barras?|codbarra|(ean|upc|gtin)\d*`;
const CASE = String.raw`case|carton|outer|box|cajas?|bultos?|(itf|dun)\d*`;
const COST = 'cost|coste|costo|purchase|buy|buying|compra';
const PRICE = 'price|precio|p ?v ?p';
const CATEGORY = 'category|categoria|family|familia|department|departamento|rubro';
const CODE = 'code|codigo|cod|id|no|nr|nro|n|num|number|numero|sku|ref|referencia';
const SUPPLIER = 'vendor|supplier|proveedor';
const PARTY = `${SUPPLIER}|brand|marca|fabricante`;
const DATE = 'date|fecha';
const FORMER = 'old|previous|anterior|compare';
const WEB_SHOP = String.raw`seo|meta|option\d*|attribute|image|html`;
const PACKAGING = '(deposit |returnable )?packaging( type)?|(envase )?retornable|embalaje';
const DEPOSIT = '(packaging )?deposit|fianza|deposito|garantia';
const STORE = 'store|customer|cust|client|shop|outlet|account|acct|cliente|tienda|negocio|cuenta';
const PHONE = 'phone|telephone|tel|mobile|cell|telefono|tfno|fono|movil|celular|whatsapp';
const CONTACT = 'contact|contacto|owner|encargado|responsable';
const ROUTE = 'route|ruta';
const PRICE_LIST = 'price ?(list|level|group)|tariff|tarifa|lista (de )?precios?';
const WAREHOUSE = 'warehouse|depot|almacen|bodega';
const LOW = 'low stock|reorder (level|point)|min(imum)? (stock|qty|level)|stock (minimo|bajo)';

const archived: Names = {likely: [just('archived', 'archivad[oa]')]};

const products: Record<FieldOf<'products'>, Names> = {
  name: {
    likely: [
      just('((product|item) )?(name|title)', 'nombre( del?)?( producto| articulo)?', 'titulo'),
      /\b(product|item) (long |full )?(name|description|desc)\b/,
      anyWord('description|descripcion|denominacion'),
      just('products?|items?|articles?|productos?|articulos?|desc'),
      anyWord('name|nombre'),
    ],
    never: anyWord(CATEGORY, CODE, PARTY, WEB_SHOP, WAREHOUSE),
  },
  barcode: {likely: [anyWord(BARCODE), just('code|codigo')], never: anyWord(CASE)},
  itemNumber: {
    likely: [
      anyWord(
        `(item|product|article|part|stock) (${CODE})`,
        `(${CODE}) (del? )?(articulo|producto)`,
      ),
      anyWord('sku'),
      just('code|codigo|ref|reference|referencia|plu'),
    ],
    never: anyWord(BARCODE, CASE, PARTY, CATEGORY),
  },
  price: {
    likely: [just('(unit )?price', 'precio( unitario)?'), anyWord(PRICE, 'retail')],
    never: anyWord(CASE, COST, CODE, BARCODE, DATE, FORMER),
  },
  cost: {likely: [anyWord(COST)], never: anyWord(CASE, CODE, DATE)},
  category: {likely: [anyWord(CATEGORY), just('group|grupo|type|tipo')], never: anyWord(CODE)},
  unit: {likely: [just('(sales? )?unit( of measure)?|uom|unidad( de (medida|venta))?|envase')]},
  supplier: {likely: [just(`(nombre (del )?)?(${SUPPLIER})( name)?`)]},
  lowStockQty: {likely: [anyWord(LOW), just('min|minimum|minimo')]},
  caseSize: {
    likely: [
      /\b(case|pack) (size|qty|quantity|pack|units)\b/,
      /\b(units|bottles|qty|unidades|uds?|botellas|piezas) (per |por |x )?(case|box|caja)\b/,
      just('pack'),
    ],
    never: anyWord('inner'),
  },
  caseBarcode: {
    likely: [
      anyWord(`(${CASE}) (${BARCODE})`, `(${BARCODE}|codigo) (de )?(la )?(${CASE})`),
      just('(itf|dun) ?(14)?'),
    ],
  },
  casePrice: {
    likely: [anyWord(`(${CASE}) (${PRICE}|retail)`, `(${PRICE}) (per |por |de )?(la )?(${CASE})`)],
    never: anyWord(COST, FORMER),
  },
  caseCost: {likely: [anyWord(`(${CASE}) (${COST})`, `(${COST}) (per |por |de )?(la )?(${CASE})`)]},
  packaging: {likely: [just(`(unit )?(${PACKAGING})`)]},
  deposit: {likely: [just(`(unit )?(${DEPOSIT})`)]},
  casePackaging: {
    likely: [just(`case (${PACKAGING})`, `(${PACKAGING}|envase) (per case|(de |por )?(la )?caja)`)],
  },
  caseDeposit: {
    likely: [just(`case (${DEPOSIT})`, `(${DEPOSIT}) (per case|(de |por )?(la )?caja)`)],
  },
  capsPerUnit: {likely: [just('caps( per unit)?', '(tapas|chapas)( por unidad)?')]},
  archived,
};

const customers: Record<FieldOf<'customers'>, Names> = {
  name: {
    likely: [
      just(`(${STORE}|business|company|trading) name`, `nombre (del? )?(la )?(${STORE}|comercial)`),
      just('store|shop|outlet|business|company|tienda|negocio|razon social|empresa'),
      just('name|nombre'),
      just(STORE),
      anyWord('name|nombre'),
    ],
    never: anyWord(CONTACT, ROUTE, PRICE_LIST, 'first|last'),
  },
  customerNumber: {
    likely: [
      anyWord(`(${STORE}) (${CODE})`, `(${CODE}) (del? )?(${STORE})`),
      just('number|numero|code|codigo|ref|account|cuenta|id'),
    ],
    never: anyWord(PHONE, 'bank|tax|vat'),
  },
  phone: {likely: [anyWord('mobile|cell|movil|celular'), anyWord(PHONE)]},
  contact: {likely: [anyWord(CONTACT)], never: anyWord(PHONE, 'e? ?mail|correo', DATE)},
  address: {
    likely: [
      anyWord('(delivery|shipping|ship to) address'),
      anyWord(String.raw`address\d?|street|direccion|domicilio|calle`),
    ],
    never: anyWord('e? ?mail|correo|web'),
  },
  driverNote: {
    likely: [
      /\b(driver|delivery)( s)? (notes?|instructions)\b|\bnote for (the )?driver\b|\bnotas? (de|para el) (reparto|entrega|repartidor)\b/,
    ],
  },
  route: {likely: [just(ROUTE), anyWord(ROUTE)]},
  priceList: {likely: [anyWord(PRICE_LIST)]},
  creditLimit: {likely: [anyWord('credit limit|limite|cupo'), just('limit')]},
  openingBalance: {
    likely: [
      anyWord('opening balance|saldo inicial'),
      anyWord('balance|saldo|debt|deuda|owed|owes|owing|outstanding|amount due'),
    ],
    never: anyWord(DATE, 'day|as of|since|packaging|empties|crates|kegs|envases'),
  },
  balanceDate: {
    likely: [
      /\b(balance|opening|debt|owed|owing) (date|day|as of|since)\b|\bfecha (del? )?(la )?(saldo|deuda)\b/,
      just(DATE, 'as of( date)?'),
    ],
  },
  packagingHeld: {
    likely: [
      anyWord('packaging|empties|envases|retornables'),
      anyWord('crates?|kegs?|cajas|barriles'),
    ],
  },
  latitude: {likely: [just('lat|latitude?')]},
  longitude: {likely: [just('lng|lon|long|longitude?')]},
  archived,
};

const stock: Record<FieldOf<'stock'>, Names> = {
  barcode: {...products.barcode, likely: [anyWord(BARCODE)]},
  itemNumber: products.itemNumber,
  name: products.name,
  qty: {
    likely: [
      just('qty|quantity|cantidad'),
      anyWord(
        'on hand|qty|quantity|stock|count|counted|units|loose|cantidad|existencias?|unidades|sueltas',
      ),
    ],
    never: anyWord(
      CASE,
      CODE,
      LOW,
      DATE,
      PRICE,
      COST,
      'cases|pack|value|valor|reserved|damaged|order',
    ),
  },
  cases: {likely: [just('(full |whole )?cases( on hand)?|cajas|bultos')]},
  warehouse: {likely: [just(`(${WAREHOUSE})( name)?`)]},
};

/** The English and Spanish names that give a column away, as `wordsOf` spells them. */
export const columnNames: Record<ImportKind, Partial<Record<ImportField, Names>>> = {
  products,
  customers,
  stock,
};
