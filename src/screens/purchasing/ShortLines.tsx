import {shortageOf, type ReceiptLine} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, ListRow, RowGroup, SectionTitle} from '../../components';
import {useTable} from '../../hooks/workspace';

type Line = Pick<ReceiptLine, 'productId' | 'qty' | 'qtyDue' | 'qtyRefused' | 'refusedReason'>;

/** The lines of a delivery that came short or had goods refused. */
export function ShortLines({lines}: {lines: Line[]}): ReactElement | null {
  const {t} = useTranslation();
  const products = useTable('products');
  const short = lines.filter(line => shortageOf(line) > 0 || line.qtyRefused > 0);

  function renderLine(line: Line): ReactElement {
    const {productId, qty, qtyDue, qtyRefused, refusedReason} = line;
    const figures =
      qtyDue > 0 ? t('purchasing.ofDue', {qty, due: qtyDue}) : t('counting.counted', {count: qty});
    const reason = qtyRefused > 0 && refusedReason;
    return (
      <ListRow
        key={productId}
        title={products[productId]?.name ?? ''}
        detail={reason ? `${figures} · ${t(`purchasing.reasons.${reason}`)}` : figures}
        trailing={
          reason ? (
            <Badge tone="bad" label={t('counting.refused', {count: qtyRefused})} />
          ) : (
            <Badge tone="warning" label={t('counting.short', {count: shortageOf(line)})} />
          )
        }
      />
    );
  }

  if (short.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('purchasing.short')} />
      <RowGroup>{short.map(renderLine)}</RowGroup>
    </>
  );
}
