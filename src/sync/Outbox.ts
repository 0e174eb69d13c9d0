import {
  claimsOf,
  commands,
  mustHaveRole,
  mustHaveStock,
  tableNames,
  type Actor,
  type Books,
  type Changes,
  type Entity,
  type Payloads,
} from '@draybook/domain';
import {v4 as newId} from 'uuid';
import {selectBooks} from '../features/books';
import {draftsSlice} from '../features/draftsSlice';
import {selectItems, withDependents} from '../features/outboxSelectors';
import {outboxSlice, type OutboxItem} from '../features/outboxSlice';
import type {AppStore} from '../features/store';
import type {Shelf} from '../storage/Disk';

function isCreatedBy(changes: Changes, id: string, books: Books): boolean {
  return tableNames.some(table => !books[table][id] && changes[table]?.some(row => row.id === id));
}

/** The queue of commands. Each change is on disk before the store, and so the user, hears of it. */
export class Outbox {
  private lastPosition = 0;

  constructor(
    private readonly store: AppStore,
    private readonly shelf: Shelf,
  ) {}

  async load(): Promise<void> {
    const items = await this.shelf.readFolder<OutboxItem>('outbox');
    this.store.dispatch(outboxSlice.actions.stored([...items.values()]));
    this.lastPosition = this.items().at(-1)?.position ?? 0;
  }

  /**
   * Checks a command by the server's own rule, which may throw `Refused`, and queues it. It takes
   * the place of a refused item for the same record. Its draft goes in the same write.
   */
  async add<Name extends Entity>(
    entity: Name,
    given: Payloads[Name],
    actor: Actor,
    draftKey?: string,
  ): Promise<void> {
    const {schema, roles, rule} = commands[entity];
    // As the server will see it: JSON has no `undefined`.
    const payload = schema.parse(JSON.parse(JSON.stringify(given)));
    const books = selectBooks(this.store.getState());
    mustHaveRole(actor.role, roles);
    const changes = rule(payload, books, actor);
    mustHaveStock(claimsOf(changes), books.stock);

    const fixed = this.items().find(
      item => item.lastError && item.entity === entity && item.payload.id === payload.id,
    );
    const item = {
      id: newId(),
      entity,
      payload,
      actor: {...actor, at: fixed?.actor.at ?? actor.at},
      creates: isCreatedBy(changes, payload.id, books) ? payload.id : null,
    };
    const followers = fixed ? this.withItsDependents(fixed).slice(1) : [];
    await this.save(this.atTheBack(item, followers), fixed ? [fixed] : [], draftKey);
  }

  /** Goes to the back, behind whatever the user did to clear its way. */
  sendAgain(item: OutboxItem): Promise<void> {
    return this.save(this.atTheBack(item, this.withItsDependents(item).slice(1)));
  }

  discard(item: OutboxItem): Promise<void> {
    return this.save([], this.withItsDependents(item));
  }

  mark(
    item: OutboxItem,
    outcome: Partial<Pick<OutboxItem, 'attempts' | 'lastError'>>,
  ): Promise<void> {
    return this.save([{...item, ...outcome}]);
  }

  /** Takes items off the disk once their effect is in the saved copy. */
  async forget(ids: string[]): Promise<void> {
    if (ids.length > 0)
      await this.shelf.write(Object.fromEntries(ids.map(id => [`outbox/${id}`, null])));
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

  private async save(
    stored: OutboxItem[],
    removed: OutboxItem[] = [],
    draftKey?: string,
  ): Promise<void> {
    const entries: Record<string, OutboxItem | null> = draftKey
      ? {[`draft/${draftKey}`]: null}
      : {};
    for (const item of removed) entries[`outbox/${item.id}`] = null;
    for (const item of stored) entries[`outbox/${item.id}`] = item;
    await this.shelf.write(entries);

    this.store.dispatch(outboxSlice.actions.stored(stored));
    this.store.dispatch(outboxSlice.actions.discarded(removed.map(item => item.id)));
    if (draftKey) this.store.dispatch(draftsSlice.actions.cleared(draftKey));
  }
}
