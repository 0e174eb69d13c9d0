import {commands, entities, field, roles} from '@draybook/domain';
import {z} from 'zod';
import {draftShapes, kindOfDraft} from '../features/draftShapes';
import {draftsSlice} from '../features/draftsSlice';
import {outboxSlice, type OutboxItem} from '../features/outboxSlice';
import {photosSlice, type OwnPhoto} from '../features/photosSlice';
import type {AppStore} from '../features/store';
import {unreadableSlice} from '../features/unreadableSlice';
import type {Disk, Pieces} from './Disk';
import {draftOfPieces} from './Drafts';
import {folders} from './folders';
import {readEach} from './readChecked';

const lastError = z.looseObject({code: z.string()}).nullable();

const itemShape = z.looseObject({
  id: field.id,
  entity: z.enum(entities),
  payload: z.unknown(),
  actor: z.looseObject({userId: field.id, role: z.enum(roles), at: field.instant}),
  position: z.number(),
  creates: field.id.nullable(),
  attempts: z.number(),
  lastError,
});

const photoShape = z.object({
  id: z.string(),
  takenAt: field.instant,
  isUploaded: z.boolean(),
  lastError,
});

export function itemOf([stored]: Pieces): OutboxItem {
  const item = itemShape.parse(stored);
  return {...item, payload: commands[item.entity].schema.parse(item.payload)} as OutboxItem;
}

function draftOf(pieces: Pieces, key: string): {key: string; value: unknown} {
  const value = draftOfPieces(key, pieces);
  draftShapes[kindOfDraft(key)].parse(value);
  return {key, value};
}

function photoOf([stored]: Pieces): OwnPhoto {
  return photoShape.parse(stored) as OwnPhoto;
}

/**
 * Fills the store with the outbox, the drafts and the photos. What doesn't have today's shape is
 * set aside. It rejects when the storage itself fails, because going on would hide work.
 */
export async function loadUnsentWork(disk: Disk, {dispatch}: AppStore): Promise<void> {
  function setAside(id: string, text: string): void {
    dispatch(unreadableSlice.actions.found({id, text}));
  }

  const [items, drafts, photos] = await Promise.all([
    readEach(disk, folders.outbox, itemOf, setAside),
    readEach(disk, folders.drafts, draftOf, setAside),
    readEach(disk, folders.photos, photoOf, setAside),
    readEach(
      disk,
      folders.notUpgraded,
      ([text], key) => setAside(folders.notUpgraded + key, String(text)),
      setAside,
    ),
  ]);
  dispatch(outboxSlice.actions.stored(items));
  for (const draft of drafts) dispatch(draftsSlice.actions.saved(draft));
  for (const photo of photos) dispatch(photosSlice.actions.stored(photo));
}
