import type {Order} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components';
import {useTable} from '../../../hooks/workspace';
import {useProductWords} from '../../shared/useProductWords';

/** What was ordered and isn't charged, because it was picked short or left with the driver. */
export function TakenOffNotice({order: {takenOff}}: {order: Order}): ReactElement | null {
  const {t} = useTranslation();
  const words = useProductWords();
  const products = useTable('products');
  if (takenOff.length === 0) return null;
  const lines = takenOff.map(({productId, qty, reason}) => {
    const product = products[productId]?.name;
    const goods = words.cases(qty, products[productId]);
    if (reason === 'short') return t('deliveries.less.short', {product, goods});
    const why = t(
      reason === 'unsold' ? 'deliveries.less.notWanted' : `purchasing.reasons.${reason}`,
    );
    return t('deliveries.less.notTaken', {product, goods, reason: why});
  });
  return (
    <Notice tone="warning" title={t('deliveries.less.notCharged')} detail={lines.join('\n')} />
  );
}
