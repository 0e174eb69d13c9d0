import {isOverdue, type Iou} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chips, RowGroup} from '../../../components';
import {useGo} from '../../../hooks/useGo';
import {useHistory} from '../../../hooks/useHistory';
import {useToday} from '../../../hooks/workspace';
import {ListHeader} from '../../shared/ListHeader';
import {ListPage} from '../../shared/ListPage';
import {useCustomerText} from '../../shared/useCustomerText';
import {IouRow} from './IouRow';

type Filter = 'all' | 'open' | 'overdue';

function renderIou(iou: Iou): ReactElement {
  return (
    <RowGroup>
      <IouRow iou={iou} />
    </RowGroup>
  );
}

export function IousScreen(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const today = useToday();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const {rows: all, paging} = useHistory('ious', {
    search: {query, textOf: useCustomerText()},
    onlyThisPhone: filter !== 'all',
  });
  const open = all
    .filter(iou => !iou.finishedAt)
    .sort((a, b) => a.dueDate.localeCompare(b.dueDate));
  const overdue = open.filter(iou => isOverdue(iou, today));
  return (
    <ListPage
      header={<ListHeader title={t('money.ious')} />}
      search={{value: query, onChange: setQuery, placeholder: t('orders.search')}}
      above={
        <Chips<Filter>
          options={[
            {value: 'all', label: t('shell.all')},
            {value: 'open', label: t('money.open'), count: open.length},
            {value: 'overdue', label: t('money.overdue'), count: overdue.length},
          ]}
          value={filter}
          onChange={setFilter}
        />
      }
      data={{all, open, overdue}[filter]}
      paging={paging}
      renderItem={renderIou}
      empty={{icon: 'file-sign', title: t('money.noIous'), text: t('money.iouText')}}
      create={{label: t('money.applyForIou'), onPress: () => go.to('IouForm', {})}}
    />
  );
}
