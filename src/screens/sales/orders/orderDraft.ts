import type {Books, OrderPayload, PaymentMethod} from '@draybook/domain';
import {createSelector} from '@reduxjs/toolkit';
import {v4 as newId} from 'uuid';
import type {State} from '../../../features/store';

type SoldLine = OrderPayload['lines'][number];

/** Only the lines of an order that is being fixed have a price. The others sell at today's. */
export type DraftLine = Pick<SoldLine, 'productId' | 'qty'> & Partial<SoldLine>;

export type OrderDraft = {
  id: string;
  customerId: string;
  /** Null until one is chosen over the usual one. */
  warehouseId: string | null;
  lines: DraftLine[];
  paidNow: PaymentMethod | null;
  /** Made with the draft, so that a second try finds the payment of the first. */
  paymentId: string;
};

const FOLDER = 'order/';

export function draftKeyOf(customerId: string, refused: OrderPayload | undefined): string {
  return refused ? `orderFix/${refused.id}` : FOLDER + customerId;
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
    const depositCents = packagingTypes[product.packagingTypeId ?? '']?.depositCents ?? 0;
    return [{priceCents: product.priceCents, depositCents, ...line}];
  });
}
