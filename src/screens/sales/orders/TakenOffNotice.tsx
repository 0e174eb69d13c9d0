import type {Order} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components';
import {useTable} from '../../../hooks/workspace';

/** What was ordered and isn't charged, because it was picked short or left with the driver. */
export function TakenOffNotice({order: {takenOff}}: {order: Order}): ReactElement | null {
  const {t} = useTranslation();
  const products = useTable('products');
  if (takenOff.length === 0) return null;
  const lines = takenOff.map(({productId, qty: count, reason}) => {
    const product = products[productId]?.name;
    return reason === 'short'
      ? t('deliveries.less.short', {product, count})
      : t('deliveries.less.notTaken', {product, count, reason: t(`purchasing.reasons.${reason}`)});
  });
  return (
    <Notice tone="warning" title={t('deliveries.less.notCharged')} detail={lines.join('\n')} />
  );
}
