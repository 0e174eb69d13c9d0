import {stands, type Covered, type SupplierInvoice} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Card,
  KeyValue,
  ListRow,
  Page,
  ResultHead,
  RowGroup,
  SectionTitle,
} from '../../../components';
import {useGo} from '../../../hooks/useGo';
import {useRecord} from '../../../hooks/useRecord';
import {useName, useTable} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';
import {ScreenHeader} from '../../shared/ScreenHeader';
import {useVoiding} from '../../shared/useVoiding';
import {VoidHead} from '../../shared/VoidHead';
import {WithRecord} from '../../shared/WithRecord';
import {InvoiceComparison} from './InvoiceComparison';
import {useCoveredText} from './useCoveredText';
import {useVerdict} from './useVerdict';

const looks = {
  receipts: {screen: 'Receipt', icon: 'clipboard-check', title: 'purchasing.receipt'},
  purchaseReturns: {screen: 'PurchaseReturn', icon: 'keyboard-return', title: 'purchasing.return'},
} as const;

function CoveredRow({documentTable, documentId: id, goodsCents}: Covered): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const {money} = useFormat();
  const textOf = useCoveredText();
  const {row} = useRecord(documentTable, id);
  const {screen, icon, title} = looks[documentTable];
  return (
    <ListRow
      icon={icon}
      {...(row ? textOf(row) : {title: t(title)})}
      trailing={money(goodsCents)}
      onPress={() => go.to(screen, {id})}
    />
  );
}

function SupplierInvoicePage({invoice}: {invoice: SupplierInvoice}): ReactElement {
  const {supplierId, invoiceNumber, day, amountCents, includesDeposits, covers} = invoice;
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const receipts = useTable('receipts');
  const supplier = useName('suppliers', supplierId);
  const verdict = useVerdict(invoice);
  const voiding = useVoiding('supplierInvoiceVoid', invoice, {supplierInvoiceId: invoice.id});
  const idsIn = (table: Covered['documentTable']): string[] =>
    covers.filter(each => each.documentTable === table).map(each => each.documentId);

  function enterAgain(): void {
    const typed = {supplierId, invoiceNumber, day, amountCents, includesDeposits};
    const ticked = {receiptIds: idsIn('receipts'), returnIds: idsIn('purchaseReturns')};
    go.instead('SupplierInvoiceForm', {initial: {...typed, ...ticked, replacesId: invoice.id}});
  }

  return (
    <Page
      header={
        <ScreenHeader
          title={t('buying.invoice')}
          subtitle={`${invoice.number ?? t('sync.waitingToSend')} · ${supplier}`}
          menu={[voiding.action]}
        />
      }>
      <VoidHead
        document={invoice}
        onEnterAgain={enterAgain}
        onOpen={id => go.instead('SupplierInvoice', {id})}
      />
      {stands(invoice) && (
        <ResultHead
          icon={verdict.tone === 'good' ? undefined : 'scale-unbalanced'}
          tone={verdict.tone}
          title={verdict.label}
          detail={t('buying.invoiceNamed', {invoiceNumber})}
        />
      )}
      <InvoiceComparison
        invoice={invoice}
        receipts={idsIn('receipts').flatMap(id => receipts[id] ?? [])}
      />
      <SectionTitle title={t('buying.covers')} />
      <RowGroup>
        {covers.map(covered => (
          <CoveredRow key={covered.documentId} {...covered} />
        ))}
      </RowGroup>
      <Card>
        <KeyValue label={t('buying.invoiceNumber')} value={invoiceNumber} />
        <KeyValue label={t('buying.invoiceDate')} value={format.dayWithYear(day)} />
        <KeyValue label={t('buying.enteredBy')} value={useName('members', invoice.createdBy)} />
      </Card>
      {voiding.sheet}
    </Page>
  );
}

export function SupplierInvoiceScreen({id}: {id: string}): ReactElement {
  return (
    <WithRecord table="supplierInvoices" id={id}>
      {invoice => <SupplierInvoicePage invoice={invoice} />}
    </WithRecord>
  );
}
