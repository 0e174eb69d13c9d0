import {signOffCode, type Delivery} from '@draybook/domain';
import {useEffect, useState} from 'react';
import {useWorkspace} from '../../../hooks/workspace';

const TICK_MS = 1_000;

type CodeCountdowns = {expiresInMs: number; resendInMs: number};

/** "13:20" */
export function minutesAndSeconds(ms: number): string {
  const seconds = Math.ceil(ms / 1_000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** They run by the server's clock, since the phone's may be wrong. Null while no code is sent. */
export function useCodeCountdowns({codeSentAt, codeExpiresAt}: Delivery): CodeCountdowns | null {
  const {clock} = useWorkspace();
  const [lastTick, setLastTick] = useState(() => clock.now());

  useEffect(() => {
    const timer = setInterval(() => setLastTick(clock.now()), TICK_MS);
    return () => clearInterval(timer);
  }, [clock]);

  if (!codeSentAt || !codeExpiresAt) return null;
  const sentAt = Date.parse(codeSentAt);
  const now = Math.max(sentAt, lastTick.getTime());
  return {
    expiresInMs: Math.max(0, Date.parse(codeExpiresAt) - now),
    resendInMs: Math.max(0, sentAt + signOffCode.resendAfterMs - now),
  };
}
