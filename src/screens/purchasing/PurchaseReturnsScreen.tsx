import type {PurchaseReturn} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowGroup} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useHistory} from '../../hooks/useHistory';
import {ListHeader} from '../shared/ListHeader';
import {ListPage} from '../shared/ListPage';
import {PurchaseReturnRow} from './PurchaseReturnRow';
import {usePurchaseText} from './usePurchaseText';

function renderReturn(row: PurchaseReturn): ReactElement {
  return (
    <RowGroup>
      <PurchaseReturnRow purchaseReturn={row} />
    </RowGroup>
  );
}

export function PurchaseReturnsScreen(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const [query, setQuery] = useState('');
  const {rows, paging} = useHistory('purchaseReturns', {
    search: {query, textOf: usePurchaseText()},
  });
  return (
    <ListPage
      header={<ListHeader title={t('purchasing.returns')} />}
      search={{value: query, onChange: setQuery, placeholder: t('purchasing.search')}}
      data={rows}
      paging={paging}
      renderItem={renderReturn}
      empty={{
        icon: 'keyboard-return',
        title: t('purchasing.noReturns'),
        text: t('purchasing.noReturnsText'),
      }}
      create={{label: t('purchasing.newReturn'), onPress: () => go.to('PurchaseReturnForm', {})}}
    />
  );
}
