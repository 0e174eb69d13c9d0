import {useSyncExternalStore} from 'react';
import {requiredContext} from './requiredContext';
import type {Session, SessionState} from './Session';

export const [SessionContext, useSession] = requiredContext<Session>('Session');

export function useSessionState(): SessionState {
  const {subscribe, getState} = useSession();
  return useSyncExternalStore(subscribe, getState);
}
