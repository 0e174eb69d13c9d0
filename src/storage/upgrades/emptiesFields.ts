import type {Step} from './Step';
import {withFields} from './withFields';

const noExchange = {packaging: [], handedBack: []};

/** Format 1 knew no empties in warehouses, and none owed to suppliers. */
export const emptiesFields: Step = {
  books: books =>
    withFields(books, {
      receipts: () => ({...noExchange, packs: [], packagingCorrections: []}),
      purchaseReturns: () => ({packaging: []}),
      recoveries: () => ({warehouseId: null}),
    }),
  draft: (draft, key) => (key.startsWith('arrival/') ? {...draft, ...noExchange} : draft),
};
