import {printedForm} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import type {Count} from '../../features/count';
import {useTable} from '../../hooks/workspace';

type Props = {strays: Count['strays']; onPress(): void};

/** Warns, before a count is posted, of the scans that it leaves out. */
export function StraysNotice({strays, onPress}: Props): ReactElement | null {
  const {t} = useTranslation();
  const products = useTable('products');
  if (strays.length === 0) return null;

  const names = strays.map(stray =>
    stray.kind === 'known' ? products[stray.productId]?.name : printedForm(stray.key),
  );
  return (
    <Notice
      tone="warning"
      icon="barcode-off"
      title={t('stock.strays', {count: strays.length})}
      detail={[...new Set(names), t('stock.straysText')].join('\n')}
      onPress={onPress}
    />
  );
}
