import {useSyncExternalStore} from 'react';
import type {Session, SessionState} from '../sync/Session';
import {requiredContext} from '../utils/requiredContext';

export const [SessionContext, useSession] = requiredContext<Session>('Session');

export function useSessionState(): SessionState {
  const {subscribe, getState} = useSession();
  return useSyncExternalStore(subscribe, getState);
}
