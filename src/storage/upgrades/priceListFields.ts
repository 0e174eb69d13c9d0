import type {Step} from './Step';
import {withFields} from './withFields';

/** Products and stores gained price lists. Sold lines stay as they are: they have no case terms. */
export const priceListFields: Step = {
  books: books =>
    withFields(books, {
      products: () => ({
        listPrices: {},
        replacedOffers: [],
        replacedCasePackaging: [],
        replacedCaseSizes: [],
      }),
      customers: () => ({priceListId: null, replacedPriceLists: []}),
    }),
};
