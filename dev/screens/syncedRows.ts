import {fetchJson, fetchTokens} from '../preview/devApi';

type SyncPage<Row> = {cursor: string; hasMore: boolean; changes: Record<string, Row[]>};

/** Every row of a table that the server would send to this role's phone. */
export async function syncedRows<Row>(
  serverUrl: string,
  role: string,
  table: string,
): Promise<Row[]> {
  const {accessToken, orgId} = await fetchTokens(serverUrl, role);
  const headers = {Authorization: `Bearer ${accessToken}`, 'X-Org-Id': orgId};
  const url = new URL('/sync', serverUrl);
  const rows: Row[] = [];
  let page: SyncPage<Row>;
  do {
    page = await fetchJson(url.href, {headers});
    rows.push(...(page.changes[table] ?? []));
    url.searchParams.set('since', page.cursor);
  } while (page.hasMore);
  return rows;
}
