import {
  groupBy,
  nameKey,
  type Customer,
  type PackagingType,
  type Product,
  type Rows,
  type TableName,
} from '@draybook/domain';
import {sql} from 'kysely';
import {nameAndPhone} from '../imports/customers/matchStores';
import {type Scope} from '../reports/scope';
import {queried} from './sources';

type MaybeId = string | null | undefined;
type Named = {id: string; name: string};
type NameOf = (id: MaybeId) => string | undefined;
type Store = Pick<Customer, 'id' | 'name' | 'customerNumber' | 'phone' | 'address'>;

/** What the files call the records that ids stand for. */
export type Names = Record<
  'person' | 'warehouse' | 'supplier' | 'route' | 'priceList' | 'type',
  NameOf
> & {
  priceLists: Named[];
  product(id: string): Pick<Product, 'name' | 'itemNumber' | 'barcode'> | undefined;
  store(id: MaybeId): Store | undefined;
  packaging(id: MaybeId): Pick<PackagingType, 'name' | 'depositCents'> | undefined;
};

function finderOf<Row extends {id: string}>(rows: Row[]): (id: MaybeId) => Row | undefined {
  const byId = new Map<MaybeId, Row>(rows.map(row => [row.id, row]));
  return id => byId.get(id);
}

function namerOf(rows: Named[]): NameOf {
  const find = finderOf(rows);
  return id => find(id)?.name;
}

/** Stores that share a name and a phone get a number, without which an import takes them for one. */
function toldApart(stores: Store[]): Store[] {
  return [...groupBy(stores, nameAndPhone).values()].flatMap(alike =>
    alike.length === 1
      ? alike
      : alike.map(store => ({
          ...store,
          customerNumber: store.customerNumber || `X-${store.id.slice(-8)}`,
        })),
  );
}

/** A price list's name heads its columns, so a second "Bars" becomes "Bars 2". */
function withOwnNames(lists: Named[]): Named[] {
  return [...groupBy(lists, list => nameKey(list.name)).values()].flatMap(alike =>
    alike.map(({id, name}, place) => ({id, name: place > 0 ? `${name} ${place + 1}` : name})),
  );
}

export async function readNames(scope: Scope): Promise<Names> {
  async function read<Table extends TableName, Field extends keyof Rows[Table] & string = never>(
    table: Table,
    ...fields: Field[]
  ): Promise<(Pick<Rows[Table], Field> & Named)[]> {
    const pairs = ['id', 'name', ...fields].map(field => sql`${sql.lit(field)}, ${sql.ref(field)}`);
    const source = queried<Pick<Rows[Table], Field> & Named>(
      ({orgId}) => sql`
        select json_build_object(${sql.join(pairs)}) as row from ${sql.table(table)} where org_id = ${orgId}`,
    );
    const rows = [];
    for await (const page of source(scope)) rows.push(...page);
    return rows;
  }

  const packagingTypes = await read('packagingTypes', 'depositCents');
  const priceLists = withOwnNames(await read('priceLists'));
  return {
    person: namerOf(await read('members')),
    warehouse: namerOf(await read('warehouses')),
    supplier: namerOf(await read('suppliers')),
    route: namerOf(await read('routes')),
    priceList: namerOf(priceLists),
    priceLists,
    type: namerOf([...packagingTypes, ...(await read('capTypes'))]),
    packaging: finderOf(packagingTypes),
    product: finderOf(await read('products', 'itemNumber', 'barcode')),
    store: finderOf(toldApart(await read('customers', 'customerNumber', 'phone', 'address'))),
  };
}
