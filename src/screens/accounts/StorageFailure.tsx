import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorState} from '../../components';
import {Welcome} from './Welcome';

export function StorageFailure({onRetry}: {onRetry(): unknown}): ReactElement {
  const {t} = useTranslation();
  return (
    <Welcome>
      <ErrorState
        icon="database-alert-outline"
        title={t('accounts.storageFailed')}
        text={t('accounts.storageFailedText')}
        onRetry={onRetry}
      />
    </Welcome>
  );
}
