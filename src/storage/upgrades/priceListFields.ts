import type {Step, Stored} from './Step';

function withFields(rows: Record<string, Stored> = {}, fields: Stored): Record<string, Stored> {
  return Object.fromEntries(Object.entries(rows).map(([id, row]) => [id, {...fields, ...row}]));
}

/** Products and stores gained price lists. Sold lines stay as they are: they have no case terms. */
export const priceListFields: Step = {
  books: books => ({
    ...books,
    products: withFields(books.products, {
      listPrices: {},
      replacedOffers: [],
      replacedCasePackaging: [],
    }),
    customers: withFields(books.customers, {priceListId: null, replacedPriceLists: []}),
  }),
};
