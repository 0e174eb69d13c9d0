import type {SendText} from '../services';

/** Under the 15 s after which the phone gives up, so that the driver hears why a text failed. */
export const GATEWAY_TIMEOUT_MS = 10_000;

export type Gateway = {url: string; token?: string; timeoutMs?: number};

/** Posts `{to, body}` as JSON to the operator's own gateway. Any 2xx answer counts as sent. */
export function smsGateway({url, token, timeoutMs = GATEWAY_TIMEOUT_MS}: Gateway): SendText {
  return async ({to, body}) => {
    const answer = await fetch(url, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(token && {authorization: `Bearer ${token}`}),
      },
      body: JSON.stringify({to: to.replace(/[^\d+]/g, ''), body}),
      // A redirect may end on a log-in page that answers 200, or take the code to another host.
      redirect: 'manual',
      signal: AbortSignal.timeout(timeoutMs),
    });
    // The answer may repeat the text, and with it the code, so it stays out of errors and logs.
    await answer.body?.cancel();
    if (!answer.ok) throw new Error(`The SMS gateway answered ${answer.status}.`);
  };
}
