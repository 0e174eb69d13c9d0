import {
  checkInvoice,
  costOf,
  hasCost,
  notTakenInBy,
  type InvoiceFigures,
  type NotTakenIn,
  type Receipt,
} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Divider, KeyValue, ListRow, RowGroup, SectionTitle} from '../../../components';
import {useTable} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';
import {useProductWords} from '../../shared/useProductWords';
import {UncostedNote} from '../UncostedNote';
import {useVerdict} from './useVerdict';

type Props = {invoice: InvoiceFigures; receipts: Receipt[]};

/** What was billed against what was taken in, beside the goods that may explain the difference. */
export function InvoiceComparison({invoice, receipts}: Props): ReactElement {
  const {t} = useTranslation();
  const {money} = useFormat();
  const words = useProductWords();
  const products = useTable('products');
  const {tone} = useVerdict(invoice);
  const {billedCents, goodsCents, depositCents, differenceCents} = checkInvoice(invoice);
  const notTaken = notTakenInBy(receipts);

  function detailOf({productId, caseSize, qtyMissing, qtyRefused}: NotTakenIn): string {
    const inCases = (qty: number): string => words.cases(qty, products[productId], caseSize);
    return [
      qtyMissing > 0 && t('buying.short', {goods: inCases(qtyMissing)}),
      qtyRefused > 0 && t('buying.refused', {goods: inCases(qtyRefused)}),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <>
      <Card>
        <KeyValue label={t('buying.billed')} value={money(billedCents)} />
        <KeyValue label={t('buying.goods')} value={money(goodsCents)} />
        {depositCents !== 0 && (
          <KeyValue
            label={t(invoice.includesDeposits ? 'buying.deposits' : 'buying.depositsApart')}
            value={money(depositCents)}
            tone={invoice.includesDeposits ? undefined : 'quiet'}
          />
        )}
        <Divider />
        <KeyValue label={t('buying.difference')} value={money(differenceCents)} tone={tone} />
        <UncostedNote lines={receipts.flatMap(receipt => receipt.lines)} />
      </Card>
      {notTaken.length > 0 && (
        <>
          <SectionTitle title={t('purchasing.shortOrRefused')} />
          <RowGroup>
            {notTaken.map((line, index) => (
              <ListRow
                key={index}
                title={products[line.productId]?.name ?? ''}
                detail={detailOf(line)}
                trailing={hasCost(line) && money(costOf(line.qtyMissing + line.qtyRefused, line))}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
