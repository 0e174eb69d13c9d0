import type {OrderPayload, Warehouse} from '@draybook/domain';
import {selectBooks} from '../../../features/books';
import {selectItems} from '../../../features/outboxSelectors';
import {useDraft} from '../../../hooks/useDraft';
import {useSend, useShowProblem} from '../../../hooks/useSend';
import {useAppSelector, useWorkspace} from '../../../hooks/workspace';
import {draftKeyOf, newDraft, type OrderDraft} from './orderDraft';
import {problemAfterPaying, saleOf, type Sale} from './sale';

export type SaleStart = {
  customerId: string;
  /** The driver's van, or the usual warehouse. */
  usual: Warehouse;
  /** The refused order that is being fixed. */
  refused?: OrderPayload;
};

export type SaleInHand = Sale & {
  draft: OrderDraft;
  from: Warehouse;
  isPaid: boolean;
  change(fields: Partial<OrderDraft>): void;
  discard(): void;
  /** Resolves to true once the order is saved on this phone. */
  submit(): Promise<boolean>;
};

export function useSale({customerId, usual, refused}: SaleStart): SaleInHand {
  const {actor} = useWorkspace();
  const send = useSend();
  const showProblem = useShowProblem();
  const kept = useDraft(draftKeyOf(customerId, refused), () => newDraft(customerId, refused));
  const draft = useAppSelector(kept.select);
  const books = useAppSelector(selectBooks);
  const isQueued = useAppSelector(state =>
    selectItems(state).some(item => item.payload.id === draft.paymentId),
  );

  const isPaid = isQueued || draft.paymentId in books.payments || !!refused?.paymentId;
  const chosen = usual.type === 'fixed' ? books.warehouses[draft.warehouseId ?? ''] : undefined;
  const from = chosen ?? usual;
  const sale = saleOf(draft, books, {from, isPaid});

  async function submit(): Promise<boolean> {
    if (sale.payment) {
      const problem = problemAfterPaying(sale.order, sale.payment, books, actor());
      if (problem) showProblem(problem);
      if (problem || !(await send('payment', sale.payment))) return false;
    }
    return send('order', sale.order, {draft: kept});
  }

  return {
    ...sale,
    draft,
    from,
    isPaid,
    change: fields => kept.update(before => ({...before, ...fields})),
    discard: kept.discard,
    submit,
  };
}
