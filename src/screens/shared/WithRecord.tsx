import type {Rows, TableName} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorState, Page, Skeleton} from '../../components';
import {selectSetAside} from '../../features/outboxSelectors';
import {useProblemText} from '../../hooks/useProblemText';
import {useRecord} from '../../hooks/useRecord';
import {useAppSelector} from '../../hooks/workspace';
import {ScreenHeader} from './ScreenHeader';
import {OutboxCard} from './unsent/OutboxCard';

type Props<Table extends TableName> = {
  table: Table;
  id: string;
  children(row: Rows[Table]): ReactElement;
};

/** Stands in for a record's screen while the record loads, can't be had, or was just refused. */
export function WithRecord<Table extends TableName>({
  table,
  id,
  children,
}: Props<Table>): ReactElement {
  const {t} = useTranslation();
  const textOf = useProblemText();
  const setAside = useAppSelector(state => selectSetAside(state).find(item => item.creates === id));
  const {row, problem, retry} = useRecord(table, setAside ? null : id);

  if (row) return children(row);
  if (setAside) {
    return (
      <Page header={<ScreenHeader title={t('sync.needsFixing')} />}>
        <OutboxCard item={setAside} isWholeScreen />
      </Page>
    );
  }
  return (
    <Page header={<ScreenHeader title={t('kit.loading')} />}>
      {problem ? <ErrorState text={textOf(problem).title} onRetry={retry} /> : <Skeleton />}
    </Page>
  );
}
