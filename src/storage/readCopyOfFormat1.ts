import type {Copy} from '../features/copySlice';
import {booksOf, COPY_KEY} from './CopyStorage';
import type {Disk} from './Disk';
import {rowsOf, type Table} from './storedTable';

/** Format 1 kept a table's rows in `copy/<table>/<part>`, and its edits in `copy/<table>/edits`. */
export const FORMAT_1_TABLES = 'copy/';

type Index = {syncedAt: string; parts: Record<string, number>};

export async function readCopyOfFormat1(disk: Disk): Promise<Copy | undefined> {
  const [index] = await disk.read(COPY_KEY);
  if (!index) return undefined;
  const {syncedAt, parts} = index as Index;

  const tables = Object.entries(parts).map(async ([name, length]): Promise<[string, Table]> => {
    const textOf = (part: number | string): Promise<string> =>
      disk.readText(`${FORMAT_1_TABLES}${name}/${part}`);
    const base = await Promise.all(Array.from({length}, (_, part) => textOf(part)));
    return [name, rowsOf([JSON.parse(base.join('')), JSON.parse(await textOf('edits'))])];
  });
  return {books: booksOf(await Promise.all(tables)), cursor: null, syncedAt};
}
