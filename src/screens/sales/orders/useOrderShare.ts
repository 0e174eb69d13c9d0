import {worthOf, type Order} from '@draybook/domain';
import {useTranslation} from 'react-i18next';
import {useShareNote} from '../../../hooks/useShareNote';
import {useName, useTable} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';
import {usePriceWords} from '../../shared/usePriceWords';

export function useOrderShare(order: Order): () => Promise<void> {
  const {t} = useTranslation();
  const {money} = useFormat();
  const words = usePriceWords();
  const shareNote = useShareNote('orders');
  const products = useTable('products');
  const customer = useName('customers', order.customerId);
  const hasDeposit = order.depositTotalCents > 0;

  return () =>
    shareNote(t('orders.order'), order, [
      [`${t('customers.customer')}: ${customer}`, t(`orders.statuses.${order.status}`)],
      order.lines.map(line => {
        const product = products[line.productId];
        return `${product?.name} (${words.line(line, product)}): ${money(worthOf(line))}`;
      }),
      [
        `${t('orders.total')}: ${money(order.totalCents)}`,
        hasDeposit && `${t('orders.deposit')}: ${money(order.depositTotalCents)}`,
        hasDeposit && t('orders.depositText'),
      ],
    ]);
}
