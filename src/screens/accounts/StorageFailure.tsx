import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorState} from '../../components';
import {Welcome} from './Welcome';

type Props = {isFromNewerApp?: boolean; onRetry(): unknown};

export function StorageFailure({isFromNewerApp, onRetry}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Welcome>
      <ErrorState
        icon="database-alert-outline"
        title={t('accounts.storageFailed')}
        text={t(isFromNewerApp ? 'problems.appTooOld' : 'accounts.storageFailedText')}
        onRetry={onRetry}
      />
    </Welcome>
  );
}
