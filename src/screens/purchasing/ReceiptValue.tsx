import {valueOfReceipt, type Receipt} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, KeyValue, SectionTitle} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useMay, useTable} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {UncostedNote} from './UncostedNote';

/** What a receipt is worth and, for a manager, the way to its invoice. */
export function ReceiptValue({receipt}: {receipt: Receipt}): ReactElement | null {
  const {id, supplierId, invoiceId} = receipt;
  const {t} = useTranslation();
  const go = useGo();
  const {money} = useFormat();
  const mayInvoice = useMay('supplierInvoice');
  const {goodsCents, depositCents} = valueOfReceipt(receipt, useTable('packagingTypes'));

  function openInvoice(): void {
    if (invoiceId) go.to('SupplierInvoice', {id: invoiceId});
    else go.to('SupplierInvoiceForm', {initial: {supplierId, receiptIds: [id]}});
  }

  if (goodsCents === 0 && depositCents === 0 && !invoiceId) return null;
  return (
    <>
      <SectionTitle title={t('buying.value')} />
      <Card>
        <KeyValue label={t('buying.goods')} value={money(goodsCents)} />
        {depositCents !== 0 && (
          <KeyValue label={t('buying.deposits')} value={money(depositCents)} />
        )}
        <UncostedNote lines={receipt.lines} />
        {mayInvoice && (
          <Button
            compact
            variant="soft"
            icon="file-check"
            label={t(invoiceId ? 'buying.openInvoice' : 'buying.enterInvoice')}
            onPress={openInvoice}
          />
        )}
      </Card>
    </>
  );
}
