import {useTranslation} from 'react-i18next';
import type {HeaderProps} from '../components';
import {selectUnsent} from '../features/outboxSelectors';
import {useAppSelector, useIsOnline} from './workspace';

/** A header's second line, such as "Offline · 3 waiting to send". */
export function useConnectionStatus(detail?: string): Pick<HeaderProps, 'subtitle' | 'status'> {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const count = useAppSelector(state => selectUnsent(state).length);
  const parts = [
    t(isOnline ? 'sync.online' : 'sync.offline'),
    count > 0 ? t('sync.waiting', {count}) : detail,
  ];
  return {subtitle: parts.filter(Boolean).join(' · '), status: isOnline ? 'good' : 'warning'};
}
