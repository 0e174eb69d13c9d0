import {pricesFor, type Books, type GivenLine, type OrderPayload} from '@draybook/domain';
import {createSelector} from '@reduxjs/toolkit';
import {v4 as newId} from 'uuid';
import {draftsOfKind, type DraftKey, type DraftOf} from '../../../features/draftShapes';
import type {State} from '../../../features/store';

export type OrderDraft = DraftOf<'order'>;
export type DraftLine = OrderDraft['lines'][number];

export function draftKeyOf(
  customerId: string,
  refused: OrderPayload | undefined,
): DraftKey<'order' | 'orderFix'> {
  return refused ? `orderFix/${refused.id}` : `order/${customerId}`;
}

export function newDraft(customerId: string, refused: OrderPayload | undefined): OrderDraft {
  return {
    id: refused?.id ?? newId(),
    customerId,
    warehouseId: refused?.warehouseId ?? null,
    lines: refused?.lines ?? [],
    deliverOn: refused?.deliverOn,
    paidNow: null,
    paymentId: refused?.paymentId ?? newId(),
  };
}

export const selectOrderDrafts = createSelector(
  [(state: State): State['drafts'] => state.drafts],
  drafts => draftsOfKind(drafts, 'order').filter(draft => draft.lines.length > 0),
);

/** At the store's prices of today. A line that is being fixed keeps those that it was sold at. */
export function pricedLines(
  {customerId, lines}: OrderDraft,
  {products, packagingTypes, customers}: Books,
): GivenLine[] {
  const priceListId = customers[customerId]?.priceListId ?? null;
  return lines.flatMap(({priceCents, ...line}) => {
    const product = products[line.productId];
    if (!product) return [];
    return {
      ...(priceCents === undefined ? pricesFor(product, priceListId) : {priceCents}),
      depositCents: packagingTypes[product.packagingTypeId ?? '']?.depositCents,
      caseDepositCents: packagingTypes[product.casePackagingTypeId ?? '']?.depositCents,
      ...line,
    };
  });
}
