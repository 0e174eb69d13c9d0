import {missingOf, type Costs, type ReceiptLine} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, ListRow, RowGroup, SectionTitle} from '../../components';
import {useTable} from '../../hooks/workspace';
import {useLotsOfLine} from './useLotText';

type Line = Omit<ReceiptLine, keyof Costs | 'qtyReturned'>;

/** The lines of a delivery that came short or had goods refused. */
export function ShortLines({lines}: {lines: Line[]}): ReactElement | null {
  const {t} = useTranslation();
  const products = useTable('products');
  const lots = useLotsOfLine();
  const short = lines.filter(line => missingOf(line) > 0 || line.qtyRefused > 0);

  function renderLine(line: Line): ReactElement {
    const {productId, qty, qtyDue, qtyRefused, refusedReason} = line;
    const reason = qtyRefused > 0 && refusedReason;
    const details = [
      qtyDue > 0
        ? t('purchasing.ofDue', {qty, due: qtyDue})
        : t('counting.counted', {count: qty + qtyRefused}),
      reason && missingOf(line) > 0 && t('counting.short', {count: missingOf(line)}),
      reason && t(`purchasing.reasons.${reason}`),
      ...lots.refused(line),
    ];
    return (
      <ListRow
        key={productId}
        title={products[productId]?.name ?? ''}
        detail={details.filter(Boolean).join(' · ')}
        trailing={
          reason ? (
            <Badge tone="bad" label={t('counting.refused', {count: qtyRefused})} />
          ) : (
            <Badge tone="warning" label={t('counting.short', {count: missingOf(line)})} />
          )
        }
      />
    );
  }

  if (short.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('purchasing.shortOrRefused')} />
      <RowGroup>{short.map(renderLine)}</RowGroup>
    </>
  );
}
