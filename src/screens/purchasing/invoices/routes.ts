import {managers} from '@draybook/domain';
import type {InvoiceList, InvoiceParams} from '../../../params/purchasing';
import type {ListEntry, ScreensOf} from '../../shared/Area';
import {SupplierInvoiceForm} from './SupplierInvoiceForm';
import {SupplierInvoiceScreen} from './SupplierInvoiceScreen';
import {SupplierInvoicesScreen} from './SupplierInvoicesScreen';

export const invoiceLists: Record<InvoiceList, ListEntry> = {
  SupplierInvoices: {
    roles: managers,
    section: 'buying',
    component: SupplierInvoicesScreen,
    title: 'buying.invoices',
    icon: 'file-check',
  },
};

export const invoiceScreens: ScreensOf<InvoiceParams> = {
  SupplierInvoice: SupplierInvoiceScreen,
  SupplierInvoiceForm,
};
