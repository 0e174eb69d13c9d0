import type {Books} from '../books';

const SELLERS_KEPT = 4;

/**
 * What a customer has bought. It has the customer's id. All of them together are too much for a
 * phone, so a phone keeps those of the customers whom its user serves.
 */
export type CustomerPurchases = {
  id: string;
  /** By product: units signed for and not returned, and how they were last sold. */
  products: Record<string, {qty: number; priceCents: number; packagingTypeId: string | null}>;
  lastOrder: {at: string; lines: {productId: string; qty: number}[]} | null;
  /** The people who last sold or delivered here, latest first. */
  sellerIds: string[];
};

export function newPurchases(customerId: string, sellerId: string): CustomerPurchases {
  return {id: customerId, products: {}, lastOrder: null, sellerIds: [sellerId]};
}

/** The changed row, or none on a phone that doesn't keep it. */
export function purchasesAfter(
  books: Books,
  {customerId, sellerId}: {customerId: string; sellerId: string},
  change: Partial<Pick<CustomerPurchases, 'products' | 'lastOrder'>> = {},
): CustomerPurchases[] {
  const before = books.customerPurchases[customerId];
  if (!before) return [];
  const sellerIds = [...new Set([sellerId, ...before.sellerIds])].slice(0, SELLERS_KEPT);
  return [{...before, ...change, products: {...before.products, ...change.products}, sellerIds}];
}
