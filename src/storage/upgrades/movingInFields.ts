import type {Step, Stored} from './Step';

const added: Record<string, Stored> = {
  products: {
    itemNumber: '',
    supplierId: null,
    casePriceCents: null,
    caseCostCents: null,
    casePackagingTypeId: null,
  },
  customers: {customerNumber: '', address: '', driverNote: '', archived: false},
  suppliers: {archived: false},
  routes: {archived: false},
  packagingTypes: {archived: false},
  warehouses: {archived: false},
};

/** Master data gained numbers, addresses, case prices and archiving. */
export const movingInFields: Step = {
  books(books) {
    const tables = Object.entries(added).map(([table, fields]) => {
      const rows = Object.entries(books[table] ?? {}).map(([id, row]) => [id, {...fields, ...row}]);
      return [table, Object.fromEntries(rows)];
    });
    return {...books, ...Object.fromEntries(tables)};
  },
};
