import {checkInvoice, stands, type SupplierInvoice} from '@draybook/domain';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Card, ListRow, Row, Text} from '../../../components';
import {useGo} from '../../../hooks/useGo';
import {useHistory} from '../../../hooks/useHistory';
import {useName, useTable} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';
import {ListHeader} from '../../shared/ListHeader';
import {ListPage} from '../../shared/ListPage';
import {useVerdict} from './useVerdict';

function InvoiceCard({invoice}: {invoice: SupplierInvoice}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const verdict = useVerdict(invoice);
  const badge = stands(invoice) ? verdict : ({label: t('buying.void'), tone: 'quiet'} as const);
  return (
    <Card onPress={() => go.to('SupplierInvoice', {id: invoice.id})}>
      <ListRow
        icon="file-check"
        tone={badge.tone}
        title={useName('suppliers', invoice.supplierId)}
        detail={`${invoice.invoiceNumber} · ${format.day(invoice.day)}`}
      />
      <Row justify="space-between" wrap>
        <Badge {...badge} />
        <Text variant="strong">{format.money(checkInvoice(invoice).billedCents)}</Text>
      </Row>
    </Card>
  );
}

function renderInvoice(invoice: SupplierInvoice): ReactElement {
  return <InvoiceCard invoice={invoice} />;
}

export function SupplierInvoicesScreen(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const suppliers = useTable('suppliers');
  const [query, setQuery] = useState('');
  const textOf = useCallback(
    ({number, invoiceNumber, supplierId}: SupplierInvoice) =>
      [number, invoiceNumber, suppliers[supplierId]?.name].join(' '),
    [suppliers],
  );
  const {rows, paging} = useHistory('supplierInvoices', {search: {query, textOf}});
  return (
    <ListPage
      header={<ListHeader title={t('buying.invoices')} />}
      search={{value: query, onChange: setQuery, placeholder: t('buying.searchInvoices')}}
      data={rows}
      paging={paging}
      renderItem={renderInvoice}
      empty={{icon: 'file-check', title: t('buying.noInvoices'), text: t('buying.noInvoicesText')}}
      create={{label: t('buying.enterInvoice'), onPress: () => go.to('SupplierInvoiceForm', {})}}
    />
  );
}
