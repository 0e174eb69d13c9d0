import type {Role} from '../accounts/member';
import type {Books} from '../books';
import type {Bought} from './returnCredit';

type Seller = {userId: string; role: Role};

/**
 * What a customer has bought. It has the customer's id. All of them together are too much for a
 * phone, so a phone keeps those of the customers whom its user serves.
 */
export type CustomerPurchases = {
  id: string;
  products: Bought;
  lastOrder: {at: string; lines: {productId: string; qty: number}[]} | null;
  /** In each role, the person who last sold or delivered here. */
  sellers: Partial<Record<Role, string>>;
};

export function newPurchases(customerId: string, {userId, role}: Seller): CustomerPurchases {
  return {id: customerId, products: {}, lastOrder: null, sellers: {[role]: userId}};
}

/** The changed row, or none on a phone that doesn't keep it. */
export function purchasesAfter(
  books: Books,
  customerId: string,
  {userId, role}: Seller,
  change: Partial<Pick<CustomerPurchases, 'products' | 'lastOrder'>> = {},
): CustomerPurchases[] {
  const before = books.customerPurchases[customerId];
  if (!before) return [];
  const sellers = {...before.sellers, [role]: userId};
  return [{...before, ...change, products: {...before.products, ...change.products}, sellers}];
}
