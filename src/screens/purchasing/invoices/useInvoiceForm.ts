import {
  isPurchaseReturn,
  newestFirst,
  type Billable,
  type PurchaseReturn,
  type Receipt,
  type SupplierInvoicePayload,
} from '@draybook/domain';
import {useField} from '../../../components';
import {fetched} from '../../../features/copySlice';
import {useCommandForm, type SavingForm} from '../../../hooks/useCommandForm';
import {useGo} from '../../../hooks/useGo';
import {useHistory, type Paging} from '../../../hooks/useHistory';
import {useTable, useToday, useWorkspace} from '../../../hooks/workspace';
import {notInvoiced} from '../notInvoiced';
import {useUsualParties} from '../useUsualParties';

type InvoiceForm = {
  form: SavingForm<SupplierInvoicePayload>;
  /** The supplier's receipts and returns that are on no invoice. */
  offered: Billable[];
  paging: Paging;
  ticked: {receipts: Receipt[]; returns: PurchaseReturn[]};
  isTicked(document: Billable): boolean;
  tick(document: Billable, isTicked: boolean): void;
  untickAll(): void;
  ticksError: string | undefined;
};

export function useInvoiceForm(initial: Partial<SupplierInvoicePayload> = {}): InvoiceForm {
  const go = useGo();
  const {store} = useWorkspace();
  const receipts = useTable('receipts');
  const returns = useTable('purchaseReturns');
  const start = {
    supplierId: useUsualParties().supplierId,
    day: useToday(),
    ...initial,
    // An invoice that is entered a second time leaves out what can no longer be ticked.
    receiptIds: (initial.receiptIds ?? []).filter(
      id => receipts[id]?.invoiceId === null && !receipts[id].reversalId,
    ),
    returnIds: (initial.returnIds ?? []).filter(id => returns[id]?.invoiceId === null),
  };
  const form = useCommandForm('supplierInvoice', start, ({id}) =>
    go.instead('SupplierInvoice', {id}),
  );
  const receiptIds = useField(form.control, 'receiptIds');
  const returnIds = useField(form.control, 'returnIds');
  const supplierId = useField(form.control, 'supplierId').value;
  const onlyThisPhone = !supplierId;
  const lists = [
    useHistory('receipts', {where: {supplierId, ...notInvoiced}, onlyThisPhone}),
    useHistory('purchaseReturns', {where: {supplierId, invoiceId: null}, onlyThisPhone}),
  ];
  const idsLike = (document: Billable): typeof receiptIds =>
    isPurchaseReturn(document) ? returnIds : receiptIds;
  const ticked = {
    receipts: receiptIds.value.flatMap(id => receipts[id] ?? []),
    returns: returnIds.value.flatMap(id => returns[id] ?? []),
  };
  // One that a colleague invoices meanwhile stays in sight, so that it can be unticked.
  const offered = new Set([
    ...lists.flatMap((list): Billable[] => list.rows),
    ...ticked.receipts,
    ...ticked.returns,
  ]);

  return {
    form,
    offered: supplierId ? [...offered].sort(newestFirst) : [],
    paging: {
      isLoading: lists.some(({paging}) => paging.isLoading),
      hasFailed: lists.some(({paging}) => paging.hasFailed),
      loadMore: () => lists.forEach(({paging}) => paging.loadMore()),
      retry: () => lists.forEach(({paging}) => paging.retry()),
    },
    ticked,
    isTicked: document => idsLike(document).value.includes(document.id),
    tick(document, isTicked): void {
      const {id} = document;
      if (!receipts[id] && !returns[id])
        store.dispatch(
          fetched(
            isPurchaseReturn(document) ? {purchaseReturns: [document]} : {receipts: [document]},
          ),
        );
      const ids = idsLike(document);
      const others = ids.value.filter(each => each !== id);
      ids.onChange(isTicked ? [...others, id] : others);
      form.clearErrors('receiptIds');
    },
    untickAll(): void {
      receiptIds.onChange([]);
      returnIds.onChange([]);
    },
    ticksError: receiptIds.error ?? returnIds.error,
  };
}
