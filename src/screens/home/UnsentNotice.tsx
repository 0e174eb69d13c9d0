import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import {selectRefused, selectUnsent} from '../../features/outboxSelectors';
import {useGo} from '../../hooks/useGo';
import {useProblemText} from '../../hooks/useProblemText';
import {useAppSelector, useIsOnline} from '../../hooks/workspace';
import {itemWordings} from '../shared/unsent/itemWordings';

/** Points to items that the server refused or, without signal, to those that wait. */
export function UnsentNotice(): ReactElement | null {
  const {t} = useTranslation();
  const go = useGo();
  const textOf = useProblemText();
  const isOnline = useIsOnline();
  const refused = useAppSelector(selectRefused);
  const count = useAppSelector(state => selectUnsent(state).length);
  const [first] = refused;
  const open = (): void => go.toList('Outbox');

  if (first?.lastError) {
    return (
      <Notice
        tone="bad"
        icon="cloud-alert"
        title={t('sync.itemsNeedFixing', {count: refused.length})}
        detail={`${t(itemWordings[first.entity].title)}: ${textOf(first.lastError).title}`}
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
