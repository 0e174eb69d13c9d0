import {
  groupBy,
  limits,
  nameKey,
  withListPrice,
  type ImportField,
  type Product,
  type ProductFields,
} from '@draybook/domain';
import {HttpProblem} from '../../http/problems';
import type {Notation} from '../cells/amounts';
import {listColumnOf} from '../columns/listColumns';
import type {Cell} from '../files/sheet';
import {cellsOf, type Line} from '../Line';
import {given, type PlanContext} from '../Plan';
import {PriceLists} from '../PriceLists';
import type {Match} from './matchProducts';

type ListColumns = {name: string; places: Map<ImportField, number>};
type WithListPrices = ProductFields & Pick<Product, 'listPrices'>;

function listColumnsOf({columns, mapping}: PlanContext): ListColumns[] {
  const mapped = Object.values(mapping);
  const found = columns.flatMap((column, place) => {
    const feeds = !mapped.includes(column) && listColumnOf(column);
    return feeds && feeds.name.length <= limits.nameLength ? [{...feeds, place}] : [];
  });
  return [...groupBy(found, each => nameKey(each.name)).values()].map(ofList => ({
    name: ofList[0].name,
    places: new Map(ofList.map(({field, place}) => [field, place])),
  }));
}

export function listCellsOf(lines: Line[], context: PlanContext): Cell[] {
  return listColumnsOf(context).flatMap(({places}) =>
    lines.flatMap(line => cellsOf([line.inColumns(places)], ...places.keys())),
  );
}

/** Puts a file's prices on price lists: the chosen one, and those that have columns of their own. */
export class ListPrices {
  readonly lists: PriceLists;
  private readonly chosenId: string | undefined;
  private readonly columns: ListColumns[];

  constructor(
    context: PlanContext,
    private readonly notation: Notation,
  ) {
    const {priceLists} = context.books;
    this.lists = new PriceLists(priceLists);
    this.columns = listColumnsOf(context);
    this.chosenId = context.options.priceListId;
    if (this.chosenId && !priceLists[this.chosenId])
      throw new HttpProblem(400, 'invalid', 'This company has no such price list.');
  }

  /** With a list chosen, a known product keeps its standard prices. A new one has no others. */
  place(fields: ProductFields, {line, before}: Match): WithListPrices {
    const listPrices = this.withOwnColumns(line, before?.listPrices ?? {});
    if (!this.chosenId) return {...fields, listPrices};
    const {priceCents, casePriceCents} = fields;
    return {
      ...fields,
      ...(before && {priceCents: before.priceCents, casePriceCents: before.casePriceCents}),
      listPrices: withListPrice(listPrices, this.chosenId, given({priceCents, casePriceCents})),
    };
  }

  private withOwnColumns(line: Line, before: Product['listPrices']): Product['listPrices'] {
    let listPrices = before;
    for (const {name, places} of this.columns) {
      const cells = line.inColumns(places);
      const centsIn = (field: ImportField): number | undefined =>
        places.has(field) ? cells.cents('optional', field, this.notation) : undefined;
      const entry = given({
        priceCents: centsIn('price'),
        casePriceCents: centsIn('casePrice') || undefined,
      });
      if (Object.keys(entry).length === 0) continue;
      const list = this.lists.findOrAdd(name);
      if (list) listPrices = withListPrice(listPrices, list.id, entry);
      else cells.warn('price', {reason: 'tooManyPriceLists'});
    }
    return listPrices;
  }
}
