import {signOffCode, type Delivery} from '@draybook/domain';
import {useEffect, useState} from 'react';
import {useIsOnline} from '../../../hooks/workspace';
import {useClockQuery} from '../../../services/deliveryApi';

const TICK_MS = 1_000;
const COMPARE_CLOCKS_EVERY_MS = 30_000;

type CodeCountdowns = {expiresInMs: number; resendInMs: number};

/** "13:20" */
export function minutesAndSeconds(ms: number): string {
  const seconds = Math.ceil(ms / 1_000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** They run by the server's clock, since the phone's may be wrong. Null until it has answered. */
export function useCodeCountdowns({codeSentAt, codeExpiresAt}: Delivery): CodeCountdowns | null {
  const {data: clock, fulfilledTimeStamp: answeredAt} = useClockQuery(undefined, {
    skip: !useIsOnline(),
    pollingInterval: COMPARE_CLOCKS_EVERY_MS,
  });
  const [phoneNow, setPhoneNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setPhoneNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);

  if (!clock || !answeredAt || !codeSentAt || !codeExpiresAt) return null;
  const sentAt = Date.parse(codeSentAt);
  const now = Math.max(sentAt, Date.parse(clock.now) + phoneNow - answeredAt);
  return {
    expiresInMs: Math.max(0, Date.parse(codeExpiresAt) - now),
    resendInMs: Math.max(0, sentAt + signOffCode.resendAfterMs - now),
  };
}
