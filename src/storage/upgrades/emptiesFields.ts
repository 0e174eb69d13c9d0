import type {Step, Stored} from './Step';

function withFields(rows: Record<string, Stored>, fields: Stored): Record<string, Stored> {
  return Object.fromEntries(Object.entries(rows).map(([id, row]) => [id, {...row, ...fields}]));
}

const noExchange = {packaging: [], handedBack: []};

/** Format 1 knew no empties in warehouses, and none owed to suppliers. */
export const emptiesFields: Step = {
  books: ({receipts = {}, purchaseReturns = {}, recoveries = {}, ...books}) => ({
    ...books,
    emptiesBalances: {},
    emptiesCounts: {},
    receipts: withFields(receipts, {...noExchange, packs: [], packagingCorrections: []}),
    purchaseReturns: withFields(purchaseReturns, {packaging: []}),
    recoveries: withFields(recoveries, {warehouseId: null}),
  }),
  draft: (draft, key) => (key.startsWith('arrival/') ? {...draft, ...noExchange} : draft),
};
