import type {Step, Stored} from './Step';
import {withFields} from './withFields';

type Line = Stored & {productId: string};

function linesOf(document: Stored | undefined): Line[] {
  return (document?.lines ?? []) as Line[];
}

/** Format 1 bought by the unit, had costs only on an order's lines, and knew no invoices. */
export const purchaseCosts: Step = {
  books(books) {
    const {products = {}, purchaseOrders = {}} = books;

    function costedLines(document: Stored, order: Stored | undefined): Line[] {
      const ordered = new Map(linesOf(order).map(line => [line.productId, line]));
      return linesOf(document).map(line => ({
        ...line,
        costCents: (ordered.get(line.productId) ?? products[line.productId])?.costCents ?? null,
        caseCostCents: null,
        caseSize: null,
      }));
    }

    const uninvoiced = (document: Stored): Stored => ({
      lines: costedLines(document, purchaseOrders[document.purchaseOrderId as string]),
      invoiceId: null,
    });
    return withFields(books, {
      suppliers: () => ({coverDays: null}),
      purchaseOrders: order => ({lines: costedLines(order, order), pastTerms: []}),
      receipts: uninvoiced,
      purchaseReturns: uninvoiced,
    });
  },
};
