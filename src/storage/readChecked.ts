import {Failure} from '../services/problems';
import type {Disk, Pieces} from './Disk';

export type OnUnreadable = (key: string, text: string) => void;

/** A value that is damaged, or that `valueOf` throws on, is reported. A failing storage rejects. */
export async function readChecked<Value>(
  disk: Disk,
  key: string,
  valueOf: (pieces: Pieces) => Value,
  onUnreadable: OnUnreadable,
): Promise<Value | undefined> {
  try {
    const pieces = await disk.read(key);
    return pieces.length > 0 ? valueOf(pieces) : undefined;
  } catch (error) {
    if (error instanceof Failure) throw error;
    onUnreadable(key, await disk.readText(key));
    return undefined;
  }
}

/** The same for each value of a folder. */
export async function readEach<Value>(
  disk: Disk,
  folder: string,
  valueOf: (pieces: Pieces, name: string) => Value,
  onUnreadable: OnUnreadable,
): Promise<Value[]> {
  const reads = disk
    .keysIn(folder)
    .map(key =>
      readChecked(disk, key, pieces => valueOf(pieces, key.slice(folder.length)), onUnreadable),
    );
  return (await Promise.all(reads)).filter(value => value !== undefined);
}
