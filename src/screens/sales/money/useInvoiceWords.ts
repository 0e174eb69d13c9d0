import type {UnpaidOrder} from '@draybook/domain';
import {useTranslation} from 'react-i18next';
import {useGo} from '../../../hooks/useGo';
import {useTable} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';

const kinds = {
  orders: {name: 'orders.order', screen: 'Order'},
  adjustments: {name: 'corrections.adjustment', screen: 'Adjustment'},
  refunds: {name: 'corrections.refund', screen: 'Refund'},
  payments: {name: 'corrections.paymentVoid.done', screen: 'Payment'},
  salesReturns: {name: 'corrections.salesReturnVoid.done', screen: 'SalesReturn'},
} as const;

type InvoiceWords = {label: string; detail: string; open(): void};

/** Names an invoice, which is most often an order and may be another debit. */
export function useInvoiceWords(): (invoice: Omit<UnpaidOrder, 'dueCents'>) => InvoiceWords {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const orders = useTable('orders');

  return ({orderId, table, number, signedAt}) => {
    const {name, screen} = kinds[table ?? 'orders'];
    const day = signedAt && format.day(format.dayOf(signedAt));
    const signed = day ? t('money.signedOn', {day}) : t('money.notSigned');
    return {
      label: number ?? orders[orderId]?.number ?? t(name),
      detail: table ? `${t(name)} · ${day}` : signed,
      open: () => go.to(screen, {id: orderId}),
    };
  };
}
