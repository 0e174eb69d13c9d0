import {afterAll, expect, test, vi} from 'vitest';
import {workbookOf, xlsxRow} from '../testFiles';
import {timeFor} from './limits';
import type {Job} from './messages';
import {ReaderPool} from './ReaderPool';

const kegs = Array.from({length: 1_000}, (_, n) => xlsxRow(n + 2, `Keg ${n}`, `KEG-${n}`, 90));

const job: Job = {
  kind: 'products',
  bytes: Buffer.from(workbookOf(xlsxRow(1, 'Name', 'Barcode', 'Price') + kegs.join(''))),
  choices: {limit: 0},
  actor: {
    userId: crypto.randomUUID(),
    role: 'manager',
    at: new Date().toISOString(),
    recordedAt: null,
    timeZone: 'UTC',
  },
  decimals: 2,
};

const pool = new ReaderPool();
afterAll(() => pool.close());

/** Each of these companies uploads a file at the same instant. */
function statusesOfUploadsBy(companies) {
  const upload = async orgId => pool.lend(orgId, async () => 200);
  return Promise.all(companies.map(orgId => upload(orgId).catch(error => error.statusCode)));
}

test('four uploads wait behind the one that is read, and the next gets a 429', async () => {
  expect(await statusesOfUploadsBy(Array(6).fill('Acme'))).toEqual([200, 200, 200, 200, 200, 429]);
});

test("one company's full queue refuses nobody else", async () => {
  const statuses = await statusesOfUploadsBy([...Array(6).fill('Acme'), 'Vale']);

  expect(statuses.slice(-2)).toEqual([429, 200]);
});

/** This much time passes on the server as soon as the process has been given the file. */
async function previewThatTakes(ms) {
  const json = await pool.lend('Acme', reader => {
    vi.useFakeTimers({toFake: ['setTimeout']});
    const preview = reader.run('preview', job, []);
    vi.advanceTimersByTime(ms).useRealTimers();
    return preview;
  });
  return JSON.parse(String(json));
}

test('a small file that takes 59 seconds is read', async () => {
  expect((await previewThatTakes(59_000)).counts.created).toBe(1_000);
});

test('a small file that takes over a minute is cut off as too large', async () => {
  await expect(previewThatTakes(62_000)).rejects.toMatchObject({
    statusCode: 413,
    code: 'sheetTooLarge',
  });
});

test.each([
  [2, 2],
  [20, 3],
])('a file of %i MB gets %i minutes', (megabytes, minutes) => {
  expect(timeFor(megabytes * 1024 * 1024)).toBe(minutes * 60_000);
});
