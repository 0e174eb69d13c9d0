import {isPartOfVisit, oldestFirst, recentSince, type Rows, type Visit} from '@draybook/domain';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, RowGroup, SectionTitle, Skeleton} from '../../components';
import {useHistory, type Paging} from '../../hooks/useHistory';
import {useWorkspace} from '../../hooks/workspace';
import type {WorkTable} from './storeActions';
import {StoreRecordRow} from './StoreRecordRow';

type Found = {records: {table: WorkTable; row: Rows[WorkTable]}[]; paging: Paging};

function useRecordsOf(visit: Visit, table: WorkTable): Found {
  const {userId, company} = useWorkspace();
  const onlyThisPhone = visit.userId === userId && visit.checkInAt > recentSince(new Date());
  const {rows, paging} = useHistory(table, {where: {customerId: visit.customerId}, onlyThisPhone});
  const oldest = rows.at(-1);
  const endsTooSoon = !!oldest && oldest.createdAt >= visit.checkInAt;

  // History comes newest first, so an old visit lies some pages back.
  useEffect(() => {
    if (endsTooSoon && !paging.isLoading && !paging.hasFailed) paging.loadMore();
  }, [endsTooSoon, paging]);

  return {
    records: rows
      .filter(row => isPartOfVisit(row, visit, company.timeZone))
      .map(row => ({table, row})),
    paging,
  };
}

/** The orders, payments and the like that were made between check-in and check-out. */
export function VisitWork({visit}: {visit: Visit}): ReactElement | null {
  const {t} = useTranslation();
  const found = [
    useRecordsOf(visit, 'orders'),
    useRecordsOf(visit, 'payments'),
    useRecordsOf(visit, 'ious'),
    useRecordsOf(visit, 'salesReturns'),
    useRecordsOf(visit, 'recoveries'),
  ];
  const records = found.flatMap(each => each.records).sort((a, b) => oldestFirst(a.row, b.row));
  const failed = found.filter(({paging}) => paging.hasFailed);

  if (records.length === 0 && failed.length === 0) {
    return found.some(({paging}) => paging.isLoading) ? <Skeleton rows={1} /> : null;
  }
  return (
    <>
      <SectionTitle title={t('customers.duringVisit')} />
      <RowGroup>
        {records.map(record => (
          <StoreRecordRow key={record.row.id} {...record} />
        ))}
      </RowGroup>
      {failed.length > 0 && (
        <Notice
          tone="quiet"
          icon="cloud-off-outline"
          title={t('customers.workNeedsConnection')}
          detail={t('sync.tapToRetry')}
          onPress={() => failed.forEach(({paging}) => paging.retry())}
        />
      )}
    </>
  );
}
