import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, ErrorState, ListRow, Skeleton, Spinner} from '../../components';
import {selectSyncBlock} from '../../features/connectionSlice';
import {useProblemText} from '../../hooks/useProblemText';
import {useAppSelector, useWorkspace} from '../../hooks/workspace';
import {SignOutFooter} from './SignOutFooter';
import {Welcome} from './Welcome';

/** Shows the progress of the first sync in place of its children. */
export function AfterFirstSync({children}: {children: ReactNode}): ReactNode {
  const {t} = useTranslation();
  const {company, sync} = useWorkspace();
  const hasCopy = useAppSelector(state => state.copy.syncedAt !== null);
  const {isOnline, rowsPulled} = useAppSelector(state => state.connection);
  const block = useAppSelector(selectSyncBlock);
  const textOf = useProblemText();

  if (hasCopy) return children;
  return (
    <Welcome footer={<SignOutFooter />}>
      {isOnline ? (
        <>
          <Card>
            <ListRow
              icon="cloud-download"
              title={t('sync.first', {company: company.name})}
              detail={t('sync.rowsSoFar', {count: rowsPulled})}
              trailing={<Spinner />}
            />
          </Card>
          <Skeleton rows={2} />
        </>
      ) : (
        <ErrorState
          title={t(block ? 'sync.blocked' : 'sync.firstFailed')}
          text={block ? textOf(block).title : t('sync.firstFailedText')}
          onRetry={() => sync.now()}
        />
      )}
    </Welcome>
  );
}
