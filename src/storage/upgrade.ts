import {FORMAT, type Books} from '@draybook/domain';
import {z} from 'zod';
import type {Copy} from '../features/copySlice';
import {Failure} from '../services/problems';
import {COPY_KEY, CopyStorage} from './CopyStorage';
import type {Disk, Pieces} from './Disk';
import {draftOfPieces, piecesOfDraft} from './Drafts';
import {folders} from './folders';
import {readEach} from './readChecked';
import {FORMAT_1_TABLES, readCopyOfFormat1} from './readCopyOfFormat1';
import type {Step, Stored, StoredBooks, StoredWork} from './upgrades/Step';
import {stepsTo} from './upgrades/steps';

const FORMAT_KEY = 'format';

const storedItem = z.looseObject({
  id: z.string(),
  entity: z.string(),
  payload: z.looseObject({}),
  position: z.number(),
});

type Work = StoredWork & {drafts: {key: string; value: Stored}[]};

/** Hears of a value that couldn't be upgraded, by its key on disk. */
type OnFault = (key: string, error?: unknown) => void;

/** Format 1 kept its cached reports among the drafts, where they would pass for unreadable work. */
function dropCacheOfFormat1(disk: Disk): Promise<void> {
  const keys = disk.keysIn(`${folders.drafts}report/`);
  return disk.write(Object.fromEntries(keys.map(key => [key, []])));
}

async function readWork(disk: Disk, format: number, onFault: OnFault): Promise<Work> {
  const reading = format === 1 ? readCopyOfFormat1(disk) : new CopyStorage(disk).getItem(COPY_KEY);
  const copy = await reading.catch((error: unknown) => {
    if (error instanceof Failure) throw error;
    onFault(COPY_KEY, error);
  });
  const onDamaged = (key: string): void => onFault(key);
  const items = await readEach(disk, folders.outbox, ([item]) => storedItem.parse(item), onDamaged);
  return {
    books: copy?.books ?? {},
    syncedAt: copy?.syncedAt ?? null,
    items: items.sort((a, b) => a.position - b.position),
    drafts: await readEach(
      disk,
      folders.drafts,
      (pieces, key) => ({key, value: draftOfPieces(key, pieces) as Stored}),
      onDamaged,
    ),
  };
}

function afterStep(before: Work, step: Step, onFault: OnFault): Work {
  function unlessItThrows<Value>(key: string, rewrite: () => Value): Value[] {
    try {
      return [rewrite()];
    } catch (error) {
      onFault(key, error);
      return [];
    }
  }

  const [books] = before.syncedAt
    ? unlessItThrows<StoredBooks>(COPY_KEY, () => step.books?.(before.books) ?? before.books)
    : [];
  return {
    books: books ?? {},
    syncedAt: books ? before.syncedAt : null,
    items: before.items.flatMap(item =>
      unlessItThrows(folders.outbox + item.id, () => step.item?.(item, before) ?? item),
    ),
    drafts: before.drafts.flatMap(({key, value}) =>
      unlessItThrows(folders.drafts + key, () => ({
        key,
        value: step.draft?.(value, key, before) ?? value,
      })),
    ),
  };
}

/** The copy serves until there is signal. It has no cursor, so it is then pulled afresh. */
function valuesOf(disk: Disk, {books, syncedAt, items, drafts}: Work): Record<string, Pieces> {
  const copy: Copy = {books: books as Books, cursor: null, syncedAt};
  const outdated = [COPY_KEY, ...disk.keysIn(FORMAT_1_TABLES), ...disk.keysIn(folders.cache)];
  return {
    ...Object.fromEntries(outdated.map(key => [key, []])),
    ...(syncedAt && new CopyStorage(disk).valuesOf(COPY_KEY, copy)),
    ...Object.fromEntries(items.map(item => [folders.outbox + item.id, [item]])),
    ...Object.fromEntries(
      drafts.map(({key, value}) => [folders.drafts + key, piecesOfDraft(key, value)]),
    ),
    [FORMAT_KEY]: [FORMAT],
  };
}

/**
 * Brings what an earlier release stored into today's shapes, in one write, so the rest of the app
 * knows no others. An item or a draft that can't be rewritten is kept as the text that it was.
 */
export async function upgrade(disk: Disk, onError: (error: unknown) => void): Promise<void> {
  const [format = 1] = (await disk.read(FORMAT_KEY)) as number[];
  if (format > FORMAT) throw new Failure({code: 'appTooOld'});
  if (format === FORMAT) return;
  if (format === 1) await dropCacheOfFormat1(disk);

  const faultyKeys: string[] = [];
  const onFault: OnFault = (key, error) => {
    if (key !== COPY_KEY) faultyKeys.push(key);
    if (error) onError(error);
  };
  let work = await readWork(disk, format, onFault);
  for (let next = format + 1; next <= FORMAT; next++) {
    for (const step of stepsTo[next] ?? []) work = afterStep(work, step, onFault);
  }

  const values = valuesOf(disk, work);
  for (const key of faultyKeys) {
    values[folders.notUpgraded + key] = [await disk.readText(key)];
    values[key] = [];
  }
  await disk.write(values);
}
