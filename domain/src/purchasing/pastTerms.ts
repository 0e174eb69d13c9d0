import {addDays, dayOf} from '../days';
import type {Actor} from '../documents';
import type {OrderTerms, PurchaseOrder} from './purchaseOrder';

function termsOf({
  supplierId,
  expectedOn,
  closedAt,
  cancelledAt,
  lines,
}: PurchaseOrder): OrderTerms {
  const ordered = lines.map(({productId, qtyOrdered}) => ({productId, qtyOrdered}));
  return {supplierId, expectedOn, closedAt, cancelledAt, lines: ordered};
}

/** For an order that is about to change. A day's first change keeps how the day before left it. */
export function keepingPastTerms(order: PurchaseOrder, {at, timeZone}: Actor): PurchaseOrder {
  const {pastTerms} = order;
  const lastDay = addDays(dayOf(at, timeZone), -1);
  const isKept = pastTerms.some(terms => terms.lastDay >= lastDay);
  if (isKept || lastDay < dayOf(order.createdAt, timeZone)) return order;
  return {...order, pastTerms: [...pastTerms, {...termsOf(order), lastDay}]};
}
