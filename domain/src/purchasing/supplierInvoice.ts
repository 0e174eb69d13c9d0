import {z} from 'zod';
import {mustBeNew, mustFind, type Books, type Changes, type Tables} from '../books';
import type {Actor} from '../documents';
import * as field from '../fields';
import {sumOf} from '../lists';
import {numberKey} from '../lookAlikes';
import {Refused} from '../refusal';
import {newVoidable, originalOf, stands, voided, type Voidable} from '../voiding';
import {valueOfReceipt, valueOfReturn, type Value} from './deliveryValue';
import type {PurchaseReturn} from './purchaseReturn';
import type {Receipt} from './receipt';
import {mustNotBeReversed} from './receiptReversal';

const MOST_COVERED = 500;

const coveredIds = z
  .array(field.id)
  .max(MOST_COVERED, 'tooManyLines')
  .refine(ids => new Set(ids).size === ids.length, 'invalid');

export const supplierInvoicePayload = z
  .object({
    id: field.id,
    supplierId: field.id,
    /** The supplier's own number for it. */
    invoiceNumber: field.text(60).min(1, 'required'),
    day: field.day,
    /** Before tax. With no receipts, this is a credit note, and the amount is what it credits. */
    amountCents: field.cents,
    includesDeposits: z.boolean().optional(),
    receiptIds: coveredIds,
    returnIds: coveredIds,
    /** The void invoice that this one enters again. */
    replacesId: field.id.optional(),
  })
  .refine(({receiptIds, returnIds}) => receiptIds.length + returnIds.length > 0, {
    error: 'required',
    path: ['receiptIds'],
  });

export const supplierInvoiceVoidPayload = z.object({
  id: field.id,
  supplierInvoiceId: field.id,
  reason: field.reason,
});

export type SupplierInvoicePayload = z.infer<typeof supplierInvoicePayload>;

export type Billable = Receipt | PurchaseReturn;

export type Covered = Value & {documentTable: 'receipts' | 'purchaseReturns'; documentId: string};

export type SupplierInvoice = Voidable &
  Pick<SupplierInvoicePayload, 'supplierId' | 'invoiceNumber' | 'day' | 'amountCents'> & {
    includesDeposits: boolean;
    covers: Covered[];
  };

export type InvoiceFigures = Pick<SupplierInvoice, 'amountCents' | 'includesDeposits' | 'covers'>;

/** Above 0, `differenceCents` is what the supplier has billed too much. */
export type InvoiceCheck = Value & {billedCents: number; differenceCents: number};

export function isPurchaseReturn(document: Billable): document is PurchaseReturn {
  return 'settlement' in document;
}

export function coveredOf(document: Billable, types: Tables['packagingTypes']): Covered {
  const documentId = document.id;
  return isPurchaseReturn(document)
    ? {documentTable: 'purchaseReturns', documentId, ...valueOfReturn(document, types)}
    : {documentTable: 'receipts', documentId, ...valueOfReceipt(document, types)};
}

export function isCreditNote({covers}: Pick<SupplierInvoice, 'covers'>): boolean {
  return covers.length > 0 && covers.every(each => each.documentTable === 'purchaseReturns');
}

export function checkInvoice(invoice: InvoiceFigures): InvoiceCheck {
  const {amountCents, includesDeposits, covers} = invoice;
  const billedCents = isCreditNote(invoice) ? 0 - amountCents : amountCents;
  const goodsCents = sumOf(covers, each => each.goodsCents);
  const depositCents = sumOf(covers, each => each.depositCents);
  const differenceCents = billedCents - goodsCents - (includesDeposits ? depositCents : 0);
  return {billedCents, goodsCents, depositCents, differenceCents};
}

export function invoiceNumbered(
  {supplierId, invoiceNumber}: Pick<SupplierInvoice, 'supplierId' | 'invoiceNumber'>,
  invoices: Tables['supplierInvoices'],
): SupplierInvoice | undefined {
  return Object.values(invoices)
    .filter(invoice => stands(invoice) && invoice.supplierId === supplierId)
    .find(invoice => numberKey(invoice.invoiceNumber) === numberKey(invoiceNumber));
}

function mustBeFreeToInvoice(
  {supplierId, invoiceId, number}: Billable,
  payload: SupplierInvoicePayload,
): void {
  if (supplierId !== payload.supplierId)
    throw new Refused('The receipt is from another supplier.', {code: 'receiptOfOtherSupplier'});
  if (invoiceId)
    throw new Refused('That is on another invoice.', {code: 'alreadyInvoiced', number});
}

/** The new finishing time keeps the documents on phones for as long as their invoice. */
function linkedTo<Row extends Billable>(
  invoiceId: string | null,
  documents: Row[],
  {at}: Actor,
): Row[] {
  return documents.map(document => ({...document, invoiceId, finishedAt: at}));
}

export function enterSupplierInvoice(
  payload: SupplierInvoicePayload,
  books: Books,
  actor: Actor,
): Changes {
  const {id, supplierId, invoiceNumber, day, amountCents, includesDeposits = false} = payload;
  mustBeNew(books, 'supplierInvoices', id);
  mustFind(books, 'suppliers', supplierId);
  if (invoiceNumbered(payload, books.supplierInvoices)) {
    throw new Refused('The supplier has an invoice of this number.', {
      code: 'invoiceNumberUsed',
      invoiceNumber,
    });
  }
  const original = originalOf('supplierInvoices', payload, books, actor);

  const receipts = payload.receiptIds.map(each => mustFind(books, 'receipts', each));
  const returns = payload.returnIds.map(each => mustFind(books, 'purchaseReturns', each));
  const documents = [...receipts, ...returns];
  for (const receipt of receipts) mustNotBeReversed(receipt);
  for (const document of documents) mustBeFreeToInvoice(document, payload);

  const invoice = {
    ...newVoidable(id, actor, original),
    supplierId,
    invoiceNumber,
    day,
    amountCents,
    includesDeposits,
    covers: documents.map(document => coveredOf(document, books.packagingTypes)),
  };
  return {
    supplierInvoices: original ? [original, invoice] : [invoice],
    receipts: linkedTo(id, receipts, actor),
    purchaseReturns: linkedTo(id, returns, actor),
  };
}

/** Frees the supplier's number, and the receipts and returns. */
export function voidSupplierInvoice(
  {supplierInvoiceId, reason}: z.infer<typeof supplierInvoiceVoidPayload>,
  books: Books,
  actor: Actor,
): Changes {
  const invoice = mustFind(books, 'supplierInvoices', supplierInvoiceId);
  const isOnIt = (document: Billable): boolean => document.invoiceId === invoice.id;
  return {
    supplierInvoices: [voided(invoice, reason, actor)],
    receipts: linkedTo(null, Object.values(books.receipts).filter(isOnIt), actor),
    purchaseReturns: linkedTo(null, Object.values(books.purchaseReturns).filter(isOnIt), actor),
  };
}
