import type {Replaced} from '../replaced';

/** A price for so many units at once: 1, or a case. It is on a list, or for every store. */
export type Offer = {priceListId: string | null; units: number; cents: number};

/** A product's entry on a price list. What it leaves null, `pricesFor` fills in. */
export type ListPrice = {priceCents: number | null; casePriceCents: number | null};

type Priced = {casePriceCents: number | null; listPrices: Record<string, ListPrice>};

/** Every price that a product has today, beside its standard one for a unit. */
export function offersOf({casePriceCents, listPrices}: Priced, caseSize: number | null): Offer[] {
  return [
    {priceListId: null, units: caseSize, cents: casePriceCents},
    ...Object.entries(listPrices).flatMap(([priceListId, entry]) => [
      {priceListId, units: 1, cents: entry.priceCents},
      {priceListId, units: caseSize, cents: entry.casePriceCents},
    ]),
  ].flatMap(({priceListId, units, cents}) =>
    units !== null && cents !== null ? [{priceListId, units, cents}] : [],
  );
}

/** The history of a product's offers after an edit. It never lists today's. */
export function offersReplaced(
  history: Replaced<Offer>[],
  {from, to, until}: {from: Offer[]; to: Offer[]; until: string},
): Replaced<Offer>[] {
  const keyOf = ({priceListId, units, cents}: Offer): string => `${priceListId} ${units} ${cents}`;
  const todays = new Set(to.map(keyOf));
  return [...history, ...from.map(value => ({value, until}))].filter(
    ({value}) => !todays.has(keyOf(value)),
  );
}
