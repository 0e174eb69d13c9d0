import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components';
import {selectSyncBlock} from '../../../features/connectionSlice';
import {useProblemText} from '../../../hooks/useProblemText';
import {useAppSelector} from '../../../hooks/workspace';

/** Says what keeps the phone from syncing, where that isn't the signal. */
export function SyncBlockNotice(): ReactElement | null {
  const {t} = useTranslation();
  const textOf = useProblemText();
  const block = useAppSelector(selectSyncBlock);
  if (!block) return null;
  return (
    <Notice tone="bad" icon="sync-alert" title={t('sync.blocked')} detail={textOf(block).title} />
  );
}
