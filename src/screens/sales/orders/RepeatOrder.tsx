import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, RowGroup} from '../../../components';
import {useRecord} from '../../../hooks/useRecord';
import {useTable} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';
import type {DraftLine} from './orderDraft';

type Props = {customerId: string; onRepeat(lines: DraftLine[]): void};

export function RepeatOrder({customerId, onRepeat}: Props): ReactElement | null {
  const {t} = useTranslation();
  const format = useFormat();
  const products = useTable('products');
  const last = useRecord('customerPurchases', customerId).row?.lastOrder;
  const lines = last?.lines.filter(line => !products[line.productId]?.archived) ?? [];
  if (!last || lines.length === 0) return null;

  const day = format.day(format.dayOf(last.at));
  return (
    <RowGroup>
      <ListRow
        icon="repeat"
        title={t('orders.repeat')}
        detail={`${t('counting.lines', {count: lines.length})} · ${day}`}
        onPress={() => onRepeat(lines)}
      />
    </RowGroup>
  );
}
