import type {Books, Changes} from '../books';
import type {Actor} from '../documents';
import {groupBy} from '../lists';
import {noticeAbout} from '../notices/notice';
import {checkInvoice, coveredOf, type Billable, type SupplierInvoice} from './supplierInvoice';

type Rule<Payload> = (payload: Payload, books: Books, actor: Actor) => Changes;

function revalued(invoice: SupplierInvoice, changed: Billable[], books: Books): SupplierInvoice {
  const covers = new Map(invoice.covers.map(each => [each.documentId, each]));
  for (const document of changed)
    covers.set(document.id, coveredOf(document, books.packagingTypes));
  return {...invoice, covers: [...covers.values()]};
}

/**
 * For a rule that can change what a receipt or a return is worth. An invoice never stands in its
 * way: the invoice's difference follows, and the managers are told by how much.
 */
export function keepingInvoices<Payload>(rule: Rule<Payload>): Rule<Payload> {
  return (payload, books, actor) => {
    const changes = rule(payload, books, actor);
    const documents = [...(changes.receipts ?? []), ...(changes.purchaseReturns ?? [])];
    const supplierInvoices: SupplierInvoice[] = [];
    const notices = [...(changes.notices ?? [])];

    for (const [invoiceId, changed] of groupBy(documents, each => each.invoiceId ?? '')) {
      const before = books.supplierInvoices[invoiceId];
      // These are on no invoice, or this is a keeper's phone, which holds none.
      if (!before) continue;
      const after = {...revalued(before, changed, books), finishedAt: actor.at};
      const amountCents =
        checkInvoice(before).differenceCents - checkInvoice(after).differenceCents;
      const subject = {id: invoiceId, warehouseId: changed[0].warehouseId};
      supplierInvoices.push(after);
      if (amountCents !== 0)
        notices.push(
          noticeAbout(
            'supplierInvoices',
            subject,
            {kind: 'invoicedValueChanged', amountCents},
            actor,
          ),
        );
    }
    return {...changes, supplierInvoices, notices};
  };
}
