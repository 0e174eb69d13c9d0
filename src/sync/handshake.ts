import {MOST_HANDSHAKE_IDS, type Handshake} from '@draybook/domain';
import {outboxSlice} from '../features/outboxSlice';
import {unreadableSlice} from '../features/unreadableSlice';
import type {RoundParts} from './RoundParts';
import {settingClock} from './settingClock';

async function unknownAmong(parts: RoundParts, itemIds: string[]): Promise<string[]> {
  const answer = await settingClock(parts, () =>
    parts.http.post<Handshake>('/handshake', {itemIds}),
  );
  return answer.unknownIds;
}

/** Sets the clock, and queues again whatever the server has lost to a restored backup. */
export async function handshake(parts: RoundParts): Promise<void> {
  const {store, sent, outbox, photos} = parts;
  const acceptedIds = [...sent.ids(), ...store.getState().outbox.sentIds];
  // A backup that holds the last item holds all those before it.
  if ((await unknownAmong(parts, acceptedIds.slice(-1))).length === 0) return;

  const lostIds = await unknownAmong(parts, acceptedIds.slice(-MOST_HANDSHAKE_IDS));
  const {items, keys} = await sent.read(lostIds, (id, text) =>
    store.dispatch(unreadableSlice.actions.found({id, text})),
  );
  await photos.uploadAllAgain();
  await outbox.putBackLost(items, keys);
  store.dispatch(outboxSlice.actions.doubted());
}
