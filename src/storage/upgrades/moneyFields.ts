import {endOfGrace} from '@draybook/domain';
import type {Step, Stored} from './Step';
import {mapValues, withFields} from './withFields';

type Sold = {qty: number; priceCents: number; packagingTypeId: string | null};
type Returned = Sold & {qtyCredited: number};

const standing = {voidedAt: null, voidedBy: null, voidReason: null, replacedById: null};

const graceFromNow = (): string => endOfGrace(new Date().toISOString());

function withCredits(line: Returned): Stored {
  const {qtyCredited: qty, priceCents, packagingTypeId} = line;
  return {
    ...line,
    credits: qty > 0 ? [{qty, priceCents, packagingTypeId, cents: qty * priceCents}] : [],
  };
}

/** By table, the fields that a row of format 1 lacks. */
const additions: Record<string, (row: Stored) => Stored> = {
  products({pastPricesCents}) {
    const until = graceFromNow();
    return {
      replacedPrices: (pastPricesCents as number[]).map(value => ({value, until})),
      replacedPackaging: [],
    };
  },
  packagingTypes: () => ({replacedDeposits: [{value: null, until: graceFromNow()}]}),
  customerAccounts({unapplied, unsigned}) {
    const arrived = (unsigned as Stored[]).map(order => order.orderId);
    const money = (unapplied as Stored[]).map(each =>
      arrived.includes(each.forOrderId) ? {...each, forOrderId: null} : each,
    );
    return {
      unapplied: money,
      lastEntryAt: (unapplied as Stored[]).at(-1)?.at ?? null,
      needsRecount: false,
    };
  },
  // Format 1 knew only the last price. The server credits by the true lines, and the next pull brings them.
  customerPurchases: ({products}) => ({
    products: mapValues(products as Record<string, Sold>, sold => ({...sold, lines: [sold]})),
  }),
  orders: () => ({replacedTotals: []}),
  payments: ({createdBy}) => ({replacedById: null, handledBy: createdBy, isOnPaper: true}),
  salesReturns: ({lines}) => ({...standing, lines: (lines as Returned[]).map(withCredits)}),
  recoveries: () => ({...standing, unloaded: {}}),
};

export const moneyFields: Step = {
  books: books => withFields(books, additions),
};
