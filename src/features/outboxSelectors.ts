import {createSelector} from '@reduxjs/toolkit';
import type {OutboxItem} from './outboxSlice';
import type {State} from './store';

/** Text that holds the ids of the records an item needs. A payment stands without its orders. */
function needsOf({entity, payload}: OutboxItem): string {
  return entity === 'payment' && 'customerId' in payload
    ? payload.customerId
    : JSON.stringify(payload);
}

/** These items, and every later one that needs a record which one of them makes. */
export function withDependents(
  items: OutboxItem[],
  isRoot: (item: OutboxItem) => boolean,
): OutboxItem[] {
  const missing: string[] = [];
  return items.filter(item => {
    const text = missing.length > 0 ? needsOf(item) : '';
    const belongs = isRoot(item) || missing.some(id => text.includes(id));
    if (belongs && item.creates) missing.push(item.creates);
    return belongs;
  });
}

export const selectItems = (state: State): OutboxItem[] => state.outbox.items;

export const selectRefused = createSelector([selectItems], items =>
  items.filter(item => item.lastError),
);

/** Refused items, and those that wait for them. */
export const selectSetAside = createSelector([selectItems], items =>
  withDependents(items, item => item.lastError !== null),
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
