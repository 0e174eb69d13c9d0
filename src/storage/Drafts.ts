import {freeze} from '@reduxjs/toolkit';
import {countShapes, kindOfDraft, type Count} from '../features/draftShapes';
import {draftsSlice} from '../features/draftsSlice';
import type {AppStore} from '../features/store';
import type {Disk, Pieces} from './Disk';
import {folders} from './folders';

const {saved, cleared} = draftsSlice.actions;

/** Each page of a count is a piece of its own, so that a scan rewrites only its page. */
export function piecesOfDraft(key: string, draft: object): Pieces {
  if (!(kindOfDraft(key) in countShapes)) return [draft];
  const {pages, ...head} = draft as Count;
  return [head, ...pages];
}

export function draftOfPieces(key: string, [head, ...pages]: Pieces): unknown {
  return kindOfDraft(key) in countShapes ? {...(head as object), pages} : head;
}

/** Unfinished work. The screen hears of a change at once, and the disk right after. */
export class Drafts {
  constructor(
    private readonly store: AppStore,
    private readonly disk: Disk,
  ) {}

  /** Null discards the draft. */
  save(key: string, value: object | null): Promise<void> {
    // Immer leaves a frozen value alone. Otherwise it would walk every line of a count on each scan.
    this.store.dispatch(value ? saved({key, value: freeze(value)}) : cleared(key));
    return this.disk.write({[folders.drafts + key]: value ? piecesOfDraft(key, value) : []});
  }
}
