import type {Step} from './Step';
import {withFields} from './withFields';

/** Master data gained numbers, addresses, case prices and archiving. */
export const movingInFields: Step = {
  books: books =>
    withFields(books, {
      products: () => ({
        itemNumber: '',
        supplierId: null,
        casePriceCents: null,
        caseCostCents: null,
        casePackagingTypeId: null,
      }),
      customers: () => ({customerNumber: '', address: '', driverNote: '', archived: false}),
      suppliers: () => ({archived: false}),
      routes: () => ({archived: false}),
      packagingTypes: () => ({archived: false}),
      warehouses: () => ({archived: false}),
    }),
};
