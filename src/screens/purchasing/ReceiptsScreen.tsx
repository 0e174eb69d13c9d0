import type {Receipt} from '@draybook/domain';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowGroup} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useHistory} from '../../hooks/useHistory';
import {useTable} from '../../hooks/workspace';
import {ListHeader} from '../shared/ListHeader';
import {ListPage} from '../shared/ListPage';
import {ReceiptRow} from './ReceiptRow';

export function ReceiptsScreen(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const suppliers = useTable('suppliers');
  const [query, setQuery] = useState('');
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
  const {rows, paging} = useHistory('receipts', {search: {query, textOf}});
  return (
    <ListPage
      header={<ListHeader title={t('purchasing.receipts')} />}
      search={{value: query, onChange: setQuery, placeholder: t('purchasing.searchReceipts')}}
      data={rows}
      paging={paging}
      renderItem={receipt => (
        <RowGroup>
          <ReceiptRow receipt={receipt} />
        </RowGroup>
      )}
      empty={{
        icon: 'clipboard-check',
        title: t('purchasing.noReceipts'),
        text: t('purchasing.noReceiptsText'),
      }}
      create={{
        icon: 'truck-check',
        label: t('stock.receiveGoods'),
        onPress: () => go.toList('Arrivals'),
      }}
    />
  );
}
