import type {Receipt} from '@draybook/domain';
import {rowNamed} from '../rowNamed';
import type {Phone, Shot} from '../Shot';

async function addWhatIsLow(phone: Phone): Promise<void> {
  const {supplierId} = await rowNamed(phone, 'products', 'Harbour IPA 330 ml');
  await phone.go('PurchaseOrderForm', {initial: {supplierId}});
  await phone.tap(phone.t('buying.addLow'));
}

async function wineReceipt(phone: Phone): Promise<Receipt> {
  return (await phone.rows('receipts')).find(receipt => receipt.deliveryNote === 'MC-2291')!;
}

const steps: Record<string, Shot['open']> = {
  async low(phone) {
    await phone.go('Stock');
    await phone.tap(`${phone.t('buying.low')} · `);
  },
  'still-due': async phone =>
    phone.go('Product', {id: (await rowNamed(phone, 'products', 'Kestrel Dry Gin 700 ml')).id}),
  suggested: addWhatIsLow,
  async saved(phone) {
    await addWhatIsLow(phone);
    await phone.offline();
    await phone.tap(phone.t('purchasing.saveOrder'));
  },
  async 'not-invoiced'(phone) {
    await phone.go('Receipts');
    await phone.tap(phone.t('buying.notInvoiced'));
  },
  async 'receipt-value'(phone) {
    await phone.go('Receipt', {id: (await wineReceipt(phone)).id});
    await phone.page.getByText(phone.t('buying.enterInvoice')).scrollIntoViewIfNeeded();
  },
  async 'invoice-form'(phone) {
    const {id, supplierId} = await wineReceipt(phone);
    const typed = {invoiceNumber: 'F-3318', amountCents: 94_500};
    await phone.go('SupplierInvoiceForm', {initial: {supplierId, receiptIds: [id], ...typed}});
  },
  invoices: phone => phone.go('SupplierInvoices'),
  async invoice(phone) {
    await phone.go('SupplierInvoices');
    await phone.tap('INV-21044');
  },
};

export const shots: Shot[] = Object.entries(steps).map(([name, open]) => ({
  name,
  role: 'manager',
  open,
}));
