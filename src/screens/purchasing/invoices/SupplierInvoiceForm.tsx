import {
  coveredOf,
  invoiceNumbered,
  isCreditNote,
  type SupplierInvoicePayload,
} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Checkbox,
  Column,
  DateField,
  FieldError,
  List,
  MoneyField,
  Notice,
  Row,
  SectionTitle,
  Skeleton,
  Text,
  TextField,
  useField,
} from '../../../components';
import {useTable} from '../../../hooks/workspace';
import {FormPage} from '../../shared/FormPage';
import {SupplierChoice} from '../SupplierChoice';
import {CoverTick} from './CoverTick';
import {InvoiceComparison} from './InvoiceComparison';
import {useInvoiceForm} from './useInvoiceForm';
import {useVerdict} from './useVerdict';

export function SupplierInvoiceForm({
  initial,
}: {
  initial?: Partial<SupplierInvoicePayload>;
}): ReactElement {
  const {t} = useTranslation();
  const types = useTable('packagingTypes');
  const invoices = useTable('supplierInvoices');
  const {form, offered, paging, ticked, isTicked, tick, untickAll, ticksError} =
    useInvoiceForm(initial);
  const supplier = useField(form.control, 'supplierId');
  const number = useField(form.control, 'invoiceNumber');
  const amount = useField(form.control, 'amountCents');
  const deposits = useField(form.control, 'includesDeposits');

  const figures = {
    amountCents: amount.value ?? 0,
    includesDeposits: deposits.value ?? false,
    covers: [...ticked.receipts, ...ticked.returns].map(document => coveredOf(document, types)),
  };
  const verdict = useVerdict(figures);
  const canCompare = typeof amount.value === 'number' && figures.covers.length > 0;
  const hasDeposits = offered.some(document => coveredOf(document, types).depositCents !== 0);
  const invoiceNumber = number.value?.trim() ?? '';
  const holder = invoiceNumbered({supplierId: supplier.value, invoiceNumber}, invoices);
  const isNumberUsed = holder && holder.id !== form.getValues('id');

  function chooseSupplier(id: string): void {
    if (id !== supplier.value) untickAll();
    supplier.onChange(id);
  }

  function nothing(): ReactElement | undefined {
    if (paging.hasFailed) return undefined;
    if (paging.isLoading) return <Skeleton />;
    return (
      <Text variant="detail">
        {t(supplier.value ? 'buying.nothingToCover' : 'buying.chooseSupplier')}
      </Text>
    );
  }

  const header = (
    <Column>
      <SupplierChoice {...supplier} create={undefined} onChange={chooseSupplier} />
      <Row even align="flex-start">
        <TextField
          label={t('buying.invoiceNumber')}
          autoCapitalize="characters"
          {...number}
          error={isNumberUsed ? t('problems.invoiceNumberUsed', {invoiceNumber}) : number.error}
        />
        <DateField label={t('buying.invoiceDate')} {...useField(form.control, 'day')} />
      </Row>
      <MoneyField
        label={t(isCreditNote(figures) ? 'buying.creditedAmount' : 'buying.amount')}
        {...amount}
      />
      {hasDeposits && <Checkbox label={t('buying.includesDeposits')} {...deposits} />}
      <SectionTitle title={t('buying.covers')} />
      {!!ticksError && (
        <FieldError error={ticksError === 'required' ? t('buying.tickOne') : ticksError} />
      )}
    </Column>
  );

  const footer = (
    <Column>
      {paging.hasFailed && (
        <Notice
          tone="quiet"
          icon="cloud-off-outline"
          title={t('sync.olderNeedConnection')}
          detail={t('sync.tapToRetry')}
          onPress={paging.retry}
        />
      )}
      {canCompare && <InvoiceComparison invoice={figures} receipts={ticked.receipts} />}
    </Column>
  );

  return (
    <FormPage
      scroll={false}
      title={t('buying.invoice')}
      form={form}
      saveLabel={t('buying.saveInvoice')}
      summary={canCompare ? {title: verdict.label} : undefined}>
      <List
        header={header}
        data={offered}
        keyExtractor={document => document.id}
        renderItem={document => (
          <CoverTick
            document={document}
            value={isTicked(document)}
            onChange={value => tick(document, value)}
          />
        )}
        empty={nothing()}
        footer={footer}
        loadingMore={offered.length > 0 && paging.isLoading}
        onEndReached={paging.loadMore}
      />
    </FormPage>
  );
}
