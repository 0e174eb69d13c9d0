import {NavigationContext} from '@react-navigation/native';
import {useContext, type ReactElement, type ReactNode} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {ErrorState, Header, Page} from '../components';
import {useWorkspace} from '../hooks/workspace';

function Crashed({resetErrorBoundary}: FallbackProps): ReactElement {
  const {t} = useTranslation();
  // The guard around the navigators themselves has none.
  const navigation = useContext(NavigationContext);
  const leading = navigation?.canGoBack() ? 'back' : undefined;
  return (
    <Page
      header={<Header title="Draybook" leading={leading} onLeadingPress={navigation?.goBack} />}>
      <ErrorState
        icon="alert-circle-outline"
        title={t('shell.crashed')}
        text={t('shell.crashedText')}
        onRetry={resetErrorBoundary}
      />
    </Page>
  );
}

/** Reports a fault, and keeps it from taking the app down. Drafts and the outbox live above it. */
export function CrashGuard({children}: {children: ReactNode}): ReactElement {
  const {errors} = useWorkspace();
  return (
    <ErrorBoundary FallbackComponent={Crashed} onError={error => errors.report('rendering', error)}>
      {children}
    </ErrorBoundary>
  );
}

/** Catches a fault in signing in or in opening a company, when there is nowhere to report it yet. */
export function OuterCrashGuard({children}: {children: ReactNode}): ReactElement {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}
