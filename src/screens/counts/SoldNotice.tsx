import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyValue, Notice} from '../../components';
import {useTable} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';

/** Says that a van's count allows for the goods of its set-aside sales. */
export function SoldNotice({sold}: {sold: Map<string, number>}): ReactElement | null {
  const {t} = useTranslation();
  const format = useFormat();
  const products = useTable('products');
  if (sold.size === 0) return null;
  return (
    <Notice title={t('stock.counts.includesSales')} detail={t('stock.counts.includesSalesText')}>
      {[...sold].map(([id, qty]) => (
        <KeyValue key={id} label={products[id]?.name ?? ''} value={format.number(qty)} />
      ))}
    </Notice>
  );
}
