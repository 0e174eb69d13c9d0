import type {Books, OrderPayload} from '@draybook/domain';
import {createSelector} from '@reduxjs/toolkit';
import {v4 as newId} from 'uuid';
import type {DraftKey, DraftOf} from '../../../features/draftShapes';
import type {State} from '../../../features/store';

type SoldLine = OrderPayload['lines'][number];

export type OrderDraft = DraftOf<'order'>;
export type DraftLine = OrderDraft['lines'][number];

const FOLDER = 'order/';

export function draftKeyOf(
  customerId: string,
  refused: OrderPayload | undefined,
): DraftKey<'order' | 'orderFix'> {
  return refused ? `orderFix/${refused.id}` : `${FOLDER}${customerId}`;
}

export function newDraft(customerId: string, refused: OrderPayload | undefined): OrderDraft {
  return {
    id: refused?.id ?? newId(),
    customerId,
    warehouseId: refused?.warehouseId ?? null,
    lines: refused?.lines ?? [],
    paidNow: null,
    paymentId: refused?.paymentId ?? newId(),
  };
}

export const selectOrderDrafts = createSelector(
  [(state: State): State['drafts'] => state.drafts],
  drafts =>
    Object.entries(drafts)
      .filter(([key]) => key.startsWith(FOLDER))
      .map(([, draft]) => draft as OrderDraft)
      .filter(draft => draft.lines.length > 0),
);

export function pricedLines(
  lines: DraftLine[],
  {products, packagingTypes}: Pick<Books, 'products' | 'packagingTypes'>,
): SoldLine[] {
  return lines.flatMap(line => {
    const product = products[line.productId];
    if (!product) return [];
    const depositCents = packagingTypes[product.packagingTypeId ?? '']?.depositCents;
    return [{priceCents: product.priceCents, depositCents, ...line}];
  });
}
