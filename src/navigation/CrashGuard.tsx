import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {ErrorState, Header, Page} from '../components';

function Crashed({resetErrorBoundary}: FallbackProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const leading = navigation.canGoBack() ? 'back' : undefined;
  return (
    <Page header={<Header title="Draybook" leading={leading} onLeadingPress={navigation.goBack} />}>
      <ErrorState
        icon="alert-circle-outline"
        title={t('shell.crashed')}
        text={t('shell.crashedText')}
        onRetry={resetErrorBoundary}
      />
    </Page>
  );
}

/** Keeps a fault in one screen from taking the app down. Drafts and the outbox live above it. */
export function CrashGuard({children}: {children: ReactNode}): ReactElement {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}
