import {
  beforeHandOver,
  BooksEditor,
  isEditable,
  redatedPayload,
  type Actor,
  type Entity,
  type Payloads,
} from '@draybook/domain';
import {v4 as newId} from 'uuid';
import {selectBooks} from '../features/books';
import {draftsSlice} from '../features/draftsSlice';
import {selectItems, selectRefused, withDependents} from '../features/outboxSelectors';
import {outboxSlice, type OutboxItem} from '../features/outboxSlice';
import type {AppStore} from '../features/store';
import {unreadableSlice, type Unreadable} from '../features/unreadableSlice';
import type {Disk, Pieces} from '../storage/Disk';
import {folders} from '../storage/folders';
import {isCreatedBy, mustPass, parsed} from './checkCommand';

export type AddOptions = {
  /** The draft that this command finishes. It goes in the same write. */
  draftKey?: string;
  /** The payload of the refused edit that this one takes the place of. */
  fixes?: object;
};

/** The queue of commands. Each change is on disk before the store, and so the user, hears of it. */
export class Outbox {
  private lastPosition: number;

  constructor(
    private readonly store: AppStore,
    private readonly disk: Disk,
  ) {
    this.lastPosition = this.items().at(-1)?.position ?? 0;
  }

  /**
   * Checks a command by the server's own rule and queues it, or throws a `Failure`. A document
   * takes the place of a refused item with its id. Each edit of a record stands for itself.
   */
  async add<Name extends Entity>(
    entity: Name,
    given: Payloads[Name],
    actor: Actor,
    {draftKey, fixes}: AddOptions = {},
  ): Promise<void> {
    const payload = parsed(entity, given);
    const books = selectBooks(this.store.getState());
    const fixed = selectRefused(this.store.getState()).find(item =>
      isEditable(entity)
        ? item.payload === fixes
        : item.entity === entity && item.payload.id === payload.id,
    );
    // The goods of a refused item have left already. Others leave only if every rule allows it.
    const checked = fixed ? payload : beforeHandOver(payload);
    const changes = mustPass({entity, payload: checked, actor}, books);

    const item = {
      id: newId(),
      entity,
      payload,
      actor: {...actor, at: fixed?.actor.at ?? actor.at},
      creates: isCreatedBy(changes, payload.id, books) ? payload.id : null,
    };
    const followers = fixed ? this.withItsDependents(fixed).slice(1) : [];
    await this.saveInPlaceOfDraft(draftKey, this.atTheBack(item, followers), fixed ? [fixed] : []);
  }

  /** Queues all of these new commands, or none. Each is checked on top of those before it. */
  async addAll<Name extends Entity>(
    entity: Name,
    given: Payloads[Name][],
    actor: Actor,
    draftKey?: string,
  ): Promise<void> {
    const soFar = new BooksEditor(selectBooks(this.store.getState()));
    const items = given.flatMap(each => {
      const payload = parsed(entity, each);
      const changes = mustPass({entity, payload: beforeHandOver(payload), actor}, soFar.books);
      const creates = isCreatedBy(changes, payload.id, soFar.books) ? payload.id : null;
      soFar.applyChanges(changes);
      return this.atTheBack({id: newId(), entity, payload, actor, creates}, []);
    });
    await this.saveInPlaceOfDraft(draftKey, items);
  }

  /** Goes to the back, behind whatever the user did to clear its way. */
  sendAgain(item: OutboxItem): Promise<void> {
    return this.save(this.atTheBack(item, this.withItsDependents(item).slice(1)));
  }

  discard(item: OutboxItem): Promise<void> {
    return this.save([], this.withItsDependents(item));
  }

  /** Someone else has done the same, so what follows the item still goes. */
  dropAsDone(item: OutboxItem): Promise<void> {
    return this.save([], [item]);
  }

  mark(
    item: OutboxItem,
    outcome: Partial<Pick<OutboxItem, 'attempts' | 'lastError'>>,
  ): Promise<void> {
    return this.save([{...item, ...outcome}]);
  }

  /** They go in front, since what waits was made after them. `keys` leave in the same write. */
  putBackLost(lost: OutboxItem[], keys: string[]): Promise<void> {
    const start = Math.min(this.items()[0]?.position ?? 0, 0) - lost.length;
    const items = lost.map((item, index): OutboxItem => ({
      ...item,
      position: start + index,
      attempts: 0,
      wasLost: true,
    }));
    return this.save(items, [], keys);
  }

  async redate(correct: (at: string) => string): Promise<void> {
    const misdated = this.items().filter(({actor}) => correct(actor.at) !== actor.at);
    if (misdated.length === 0) return;
    await this.save(
      misdated.map(item => ({
        ...item,
        payload: redatedPayload(item, correct),
        actor: {...item.actor, at: correct(item.actor.at)},
      })),
    );
  }

  async discardUnreadable({id}: Unreadable): Promise<void> {
    await this.disk.write({[id]: []});
    this.store.dispatch(unreadableSlice.actions.discarded(id));
  }

  withItsDependents(item: OutboxItem): OutboxItem[] {
    return withDependents(this.items(), each => each.id === item.id);
  }

  private items(): OutboxItem[] {
    return selectItems(this.store.getState());
  }

  private atTheBack(
    item: Omit<OutboxItem, 'position' | 'attempts' | 'lastError'>,
    followers: OutboxItem[],
  ): OutboxItem[] {
    const fresh = {...item, attempts: 0, lastError: null};
    return [fresh, ...followers].map(each => ({...each, position: ++this.lastPosition}));
  }

  private async saveInPlaceOfDraft(
    draftKey: string | undefined,
    stored: OutboxItem[],
    removed: OutboxItem[] = [],
  ): Promise<void> {
    await this.save(stored, removed, draftKey ? [folders.drafts + draftKey] : []);
    if (draftKey) this.store.dispatch(draftsSlice.actions.cleared(draftKey));
  }

  private async save(
    stored: OutboxItem[],
    removed: OutboxItem[] = [],
    removedKeys: string[] = [],
  ): Promise<void> {
    const entries: Record<string, Pieces> = {};
    for (const key of removedKeys) entries[key] = [];
    for (const item of removed) entries[folders.outbox + item.id] = [];
    for (const item of stored) entries[folders.outbox + item.id] = [item];
    await this.disk.write(entries);

    this.store.dispatch(outboxSlice.actions.stored(stored));
    this.store.dispatch(outboxSlice.actions.discarded(removed.map(item => item.id)));
  }
}
