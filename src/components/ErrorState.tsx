import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';
import type {IconName} from './Icon';

type Props = {title?: string; text?: string; icon?: IconName; onRetry(): unknown};

export function ErrorState({title, text, icon = 'cloud-alert', onRetry}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={icon}
      tone="warning"
      title={title ?? t('kit.loadFailed')}
      text={text ?? t('kit.loadFailedText')}
      action={{icon: 'refresh', label: t('kit.retry'), onPress: onRetry}}
    />
  );
}
