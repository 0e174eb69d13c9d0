import type {SeenCode} from '../../src/device/Device';
import type {Login} from '../client';

export type SentText = {to: string; body: string; at: string};
export type DemoBarcode = SeenCode & {label: string};

export function fetchTokens(serverUrl: string, role: string): Promise<Login> {
  return fetchJson(`${serverUrl}/dev/tokens/${role}`, {method: 'POST'});
}

export function fetchTexts(serverUrl: string): Promise<SentText[]> {
  return fetchJson(`${serverUrl}/dev/texts`);
}

export function fetchBarcodes(serverUrl: string): Promise<DemoBarcode[]> {
  return fetchJson(`${serverUrl}/dev/barcodes`);
}

async function fetchJson<Answer>(url: string, request?: RequestInit): Promise<Answer> {
  const response = await fetch(url, request);
  if (!response.ok) throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
  return response.json();
}
