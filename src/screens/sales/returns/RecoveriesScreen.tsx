import {recoveryStatuses, type Recovery} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chips, RowGroup} from '../../../components';
import {useGo} from '../../../hooks/useGo';
import {useHistory} from '../../../hooks/useHistory';
import {ListHeader} from '../../shared/ListHeader';
import {ListPage} from '../../shared/ListPage';
import {useCustomerText} from '../../shared/useCustomerText';
import {RecoveryRow} from './RecoveryRow';

function renderRecovery(row: Recovery): ReactElement {
  return (
    <RowGroup>
      <RecoveryRow recovery={row} />
    </RowGroup>
  );
}

export function RecoveriesScreen(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<Recovery['status'] | 'all'>('all');
  const {rows, paging} = useHistory('recoveries', {
    where: status === 'all' ? {} : {status},
    search: {query, textOf: useCustomerText()},
  });
  return (
    <ListPage
      header={<ListHeader title={t('returns.recoveries')} />}
      search={{value: query, onChange: setQuery, placeholder: t('orders.search')}}
      above={
        <Chips
          label={t('customers.status')}
          options={[
            {value: 'all', label: t('shell.all')},
            ...recoveryStatuses.map(value => ({value, label: t(`returns.statuses.${value}`)})),
          ]}
          value={status}
          onChange={setStatus}
        />
      }
      data={rows}
      paging={paging}
      renderItem={renderRecovery}
      empty={{
        icon: 'recycle',
        title: t(status === 'all' ? 'returns.noRecoveries' : 'returns.noneWithStatus'),
        text: t('returns.noRecoveriesText'),
      }}
      create={{label: t('returns.newRecovery'), onPress: () => go.to('RecoveryForm', {})}}
    />
  );
}
