import type {SendText, Text} from '../services';
import {numberToDial} from './texts';

/** Under the 15 s after which the phone gives up, so that the driver hears why a text failed. */
export const GATEWAY_TIMEOUT_MS = 10_000;

export type Gateway = {
  url: string;
  headers: Record<string, string>;
  format: 'json' | 'form';
  /** The request's fields. `{to}`, `{digits}` and `{body}` are filled in wherever they stand. */
  fields: unknown;
  timeoutMs?: number;
};

const contentTypes = {json: 'application/json', form: 'application/x-www-form-urlencoded'};

function requestBody({format, fields}: Gateway, text: Text): string {
  const to = numberToDial(text);
  const values = {to, digits: to.replace('+', ''), body: text.body};
  const json = JSON.stringify(fields, (_key, value: unknown) =>
    typeof value === 'string'
      ? value.replace(/\{(to|digits|body)\}/g, (_, name: keyof typeof values) => values[name])
      : value,
  );
  return format === 'json' ? json : new URLSearchParams(JSON.parse(json)).toString();
}

/** Posts each text to the operator's own gateway. Any 2xx answer counts as sent. */
export function smsGateway(gateway: Gateway): SendText {
  const {url, headers, format, timeoutMs = GATEWAY_TIMEOUT_MS} = gateway;
  return async text => {
    const answer = await fetch(url, {
      method: 'POST',
      headers: {'content-type': contentTypes[format], ...headers},
      body: requestBody(gateway, text),
      // A redirect may end on a log-in page that answers 200, or take the code to another host.
      redirect: 'manual',
      signal: AbortSignal.timeout(timeoutMs),
    });
    // The answer may repeat the text, and with it the code, so it stays out of errors and logs.
    await answer.body?.cancel();
    if (!answer.ok) throw new Error(`The SMS gateway answered ${answer.status}.`);
  };
}
