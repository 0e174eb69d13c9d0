import type {SalesReturn} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowGroup} from '../../../components';
import {useGo} from '../../../hooks/useGo';
import {useHistory} from '../../../hooks/useHistory';
import {ListHeader} from '../../shared/ListHeader';
import {ListPage} from '../../shared/ListPage';
import {useCustomerText} from '../../shared/useCustomerText';
import {SalesReturnRow} from './SalesReturnRow';

function renderReturn(row: SalesReturn): ReactElement {
  return (
    <RowGroup>
      <SalesReturnRow salesReturn={row} />
    </RowGroup>
  );
}

export function SalesReturnsScreen(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const [query, setQuery] = useState('');
  const {rows, paging} = useHistory('salesReturns', {search: {query, textOf: useCustomerText()}});
  return (
    <ListPage
      header={<ListHeader title={t('returns.returns')} />}
      search={{value: query, onChange: setQuery, placeholder: t('orders.search')}}
      data={rows}
      paging={paging}
      renderItem={renderReturn}
      empty={{
        icon: 'keyboard-return',
        title: t('returns.noReturns'),
        text: t('returns.noReturnsText'),
      }}
      create={{label: t('returns.newReturn'), onPress: () => go.to('SalesReturnForm', {})}}
    />
  );
}
