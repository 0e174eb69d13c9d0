import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import {selectSyncBlock} from '../../features/connectionSlice';
import {selectRefused, selectUnreadable, selectUnsent} from '../../features/outboxSelectors';
import {selectProblemsNow} from '../../features/problemsNow';
import {useGo} from '../../hooks/useGo';
import {useProblemText} from '../../hooks/useProblemText';
import {useAppSelector, useIsOnline} from '../../hooks/workspace';
import {itemWordings} from '../shared/unsent/itemWordings';
import {SyncBlockNotice} from '../shared/unsent/SyncBlockNotice';

/** Points to work that is stuck or, without signal, to those that wait. */
export function UnsentNotice(): ReactElement | null {
  const {t} = useTranslation();
  const go = useGo();
  const textOf = useProblemText();
  const isOnline = useIsOnline();
  const refused = useAppSelector(selectRefused);
  const count = useAppSelector(state => selectUnsent(state).length);
  const unreadable = useAppSelector(selectUnreadable);
  const isBlocked = useAppSelector(state => selectSyncBlock(state) !== null);
  const problems = useAppSelector(selectProblemsNow);
  const first = refused.find(item => problems.has(item.id));
  const problem = first && problems.get(first.id);
  const open = (): void => go.toList('Outbox');

  if (isBlocked) return <SyncBlockNotice />;
  if (unreadable.length > 0 && !first) {
    return (
      <Notice
        tone="bad"
        icon="file-alert-outline"
        title={t('sync.unreadable', {count: unreadable.length})}
        onPress={open}
      />
    );
  }
  if (problem) {
    return (
      <Notice
        tone="bad"
        icon="cloud-alert"
        title={t('sync.itemsNeedFixing', {count: problems.size + unreadable.length})}
        detail={`${t(itemWordings[first.entity].title)}: ${textOf(problem).title}`}
        onPress={open}
      />
    );
  }
  if (refused.length > 0) {
    return (
      <Notice
        tone="good"
        icon="cloud-upload"
        title={t('sync.readyToSend', {count: refused.length})}
        detail={t('sync.sendAgain')}
        onPress={open}
      />
    );
  }
  if (count === 0 || isOnline) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-upload"
      title={t('sync.waiting', {count})}
      detail={t('sync.goesWithSignal')}
      onPress={open}
    />
  );
}
