import type {Changes} from '@draybook/domain';
import {setImmediate} from 'node:timers/promises';
import {batchesOf} from '../../database/batchesOf';
import {allOf} from '../Plan';

/** Changes as short pieces of JSON. Unpacking 100,000 rows in one go would hold up the server. */
export function pagesOf(changes: Changes): Buffer[] {
  return Object.entries<unknown[] | undefined>(changes).flatMap(([name, rows = []]) =>
    batchesOf(rows).map(batch => Buffer.from(JSON.stringify({[name]: batch}))),
  );
}

/** Other requests get their turn after each page. */
export async function changesIn(pages: Buffer[]): Promise<Changes> {
  const parts: Changes[] = [];
  for (const page of pages) {
    parts.push(JSON.parse(page.toString()));
    await setImmediate();
  }
  return allOf(parts);
}
