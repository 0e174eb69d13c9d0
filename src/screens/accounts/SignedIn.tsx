import type {ReactElement, ReactNode} from 'react';
import {useSession, useSessionState} from '../../context/SessionContext';
import {ChooseCompanyScreen} from './ChooseCompanyScreen';
import {InCompany} from './InCompany';
import {SignInScreen} from './SignInScreen';
import {StorageFailure} from './StorageFailure';
import {Welcome} from './Welcome';

/** Shows its children once someone is signed in and has a company. */
export function SignedIn({children}: {children: ReactNode}): ReactElement {
  const session = useSession();
  const state = useSessionState();

  switch (state.status) {
    case 'opening':
      return <Welcome />;
    case 'unreadable':
      return <StorageFailure onRetry={() => session.open()} />;
    case 'signedOut':
      return <SignInScreen knownUrl={state.serverUrl} hasExpired={state.hasExpired} />;
    case 'signedIn': {
      const {api, profile, chosenOrgId} = state;
      const company = profile.orgs.find(org => org.id === chosenOrgId);
      if (!company)
        return <ChooseCompanyScreen hasLostOne={!!chosenOrgId && profile.orgs.length > 0} />;
      return (
        <InCompany key={profile.sub + company.id} api={api} userId={profile.sub} company={company}>
          {children}
        </InCompany>
      );
    }
  }
}
