import type {Receipt} from '@draybook/domain';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chips, RowGroup} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useHistory} from '../../hooks/useHistory';
import {useMay, useTable} from '../../hooks/workspace';
import {ListHeader} from '../shared/ListHeader';
import {ListPage} from '../shared/ListPage';
import {notInvoiced} from './notInvoiced';
import {ReceiptRow} from './ReceiptRow';

function renderReceipt(receipt: Receipt): ReactElement {
  return (
    <RowGroup>
      <ReceiptRow receipt={receipt} />
    </RowGroup>
  );
}

export function ReceiptsScreen(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const suppliers = useTable('suppliers');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<'all' | 'notInvoiced'>('all');
  const mayInvoice = useMay('supplierInvoice');
  const showsAll = filter === 'all';
  const textOf = useCallback(
    ({number, deliveryNote, supplierId, lines}: Receipt) =>
      [
        number,
        deliveryNote,
        suppliers[supplierId]?.name,
        ...lines.flatMap(line => line.lots.map(({lot}) => lot)),
      ].join(' '),
    [suppliers],
  );
  const {rows, paging} = useHistory('receipts', {
    where: showsAll ? {} : notInvoiced,
    search: {query, textOf},
  });
  return (
    <ListPage
      header={<ListHeader title={t('purchasing.receipts')} />}
      search={{value: query, onChange: setQuery, placeholder: t('purchasing.searchReceipts')}}
      above={
        <Chips
          options={[
            {value: 'all', label: t('shell.all')},
            {value: 'notInvoiced', label: t('buying.notInvoiced')},
          ]}
          value={filter}
          onChange={setFilter}
        />
      }
      data={rows}
      paging={paging}
      renderItem={renderReceipt}
      empty={{
        icon: 'clipboard-check',
        title: t(showsAll ? 'purchasing.noReceipts' : 'buying.allInvoiced'),
        text: t(showsAll ? 'purchasing.noReceiptsText' : 'buying.allInvoicedText'),
      }}
      create={
        showsAll
          ? {
              icon: 'truck-check',
              label: t('stock.receiveGoods'),
              onPress: () => go.toList('Arrivals'),
            }
          : mayInvoice &&
            rows.length > 0 && {
              label: t('buying.enterInvoice'),
              onPress: () => go.to('SupplierInvoiceForm', {}),
            }
      }
    />
  );
}
