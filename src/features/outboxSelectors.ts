import {commands, recordUndoneBy, type Entity} from '@draybook/domain';
import {createSelector} from '@reduxjs/toolkit';
import type {OutboxItem} from './outboxSlice';
import type {State} from './store';
import type {Unreadable} from './unreadableSlice';

function needsOf<Name extends Entity>({entity, payload}: OutboxItem<Name>): unknown[] {
  return commands[entity].needs(payload);
}

function orderOf({entity, payload}: OutboxItem, entities: Entity[]): unknown {
  return entities.includes(entity) && 'purchaseOrderId' in payload && payload.purchaseOrderId;
}

/**
 * These items, and every later one that needs a record which one of them makes. An order's end
 * also waits for its receipts, which it would otherwise shut out.
 */
export function withDependents(
  items: OutboxItem[],
  isRoot: (item: OutboxItem) => boolean,
): OutboxItem[] {
  const missing = new Set<unknown>();
  const stillReceiving = new Set<unknown>();
  return items.filter(item => {
    const belongs =
      isRoot(item) ||
      (missing.size > 0 && needsOf(item).some(id => missing.has(id))) ||
      stillReceiving.has(orderOf(item, ['purchaseOrderClose', 'purchaseOrderCancel']));
    const receivedOrder = orderOf(item, ['receipt']);
    if (belongs && item.creates) missing.add(item.creates);
    if (belongs && receivedOrder) stillReceiving.add(receivedOrder);
    return belongs;
  });
}

export const selectItems = (state: State): OutboxItem[] => state.outbox.items;

export const selectUnreadable = (state: State): Unreadable[] => state.unreadable;

export const selectRefused = createSelector([selectItems], items =>
  items.filter(item => item.lastError),
);

/** Refused items, and those that wait for them. */
export const selectSetAside = createSelector([selectItems], items =>
  withDependents(items, item => item.lastError !== null),
);

/** Refused items whose record was then cancelled on this phone, with nothing else built on it. */
export const selectUndone = createSelector([selectItems, selectRefused], (items, refused) =>
  refused.filter(({id, creates, lastError}) => {
    // The server has that record, so its cancellation still has to go.
    if (lastError?.code === 'alreadyPosted') return false;
    const followers = withDependents(items, item => item.id === id).filter(
      item => item.id !== id && item.payload.id !== creates,
    );
    return followers.length > 0 && followers.every(item => recordUndoneBy(item) === creates);
  }),
);

/** The items that count as done on this phone, and aren't in its copy yet. */
export const selectUnderWay = createSelector([selectItems, selectSetAside], (items, setAside) => {
  const aside = new Set(setAside);
  return items.filter(item => !aside.has(item));
});

export const selectUnsent = createSelector(
  [selectUnderWay, (state: State): string[] => state.outbox.sentIds],
  (items, sentIds) => {
    const sent = new Set(sentIds);
    return items.filter(item => !sent.has(item.id));
  },
);
