import {isAlreadyDone, type Accepted, type PingSubmission, type Submission} from '@draybook/domain';
import type {AxiosInstance} from 'axios';
import {selectUndone, selectUnsent} from '../features/outboxSelectors';
import {outboxSlice, type OutboxItem} from '../features/outboxSlice';
import {Failure, isTemporary, problemOf} from '../services/problems';
import type {RoundParts} from './RoundParts';

/** After this many failures of a healthy server, an item is set aside so that the rest can go. */
const MOST_ATTEMPTS = 3;

export async function submit(
  http: AxiosInstance,
  submission: Submission | PingSubmission,
): Promise<void> {
  const {data} = await http.post<Accepted>('/outbox', submission);
  // A hotspot's log-in page answers 200 as well.
  if (data.id !== submission.id) throw new Failure({code: 'unreachable'});
}

async function pushOne(
  {store, http, outbox, onProgress}: RoundParts,
  item: OutboxItem,
): Promise<void> {
  const {id, entity, payload, actor} = item;
  try {
    await submit(http, {id, entity, payload, createdAt: actor.at});
    store.dispatch(outboxSlice.actions.accepted(id));
    onProgress();
  } catch (error) {
    const problem = problemOf(error);
    // After a restore, the record may instead be back in an earlier state, so the user has to look.
    if (!item.wasLost && isAlreadyDone(entity, problem.code)) return outbox.dropAsDone(item);
    if (problem.code === 'serverError') {
      await http.get('/health');
      const attempts = item.attempts + 1;
      await outbox.mark(item, {attempts});
      if (attempts < MOST_ATTEMPTS) throw error;
    } else if (isTemporary(problem)) {
      throw error;
    }
    store.dispatch(outboxSlice.actions.refused(id));
    await outbox.mark(item, {lastError: problem});
  }
}

/** Sends the waiting items in order. It throws when the server can't be reached. */
export async function push(parts: RoundParts): Promise<void> {
  const {store, outbox} = parts;
  for (;;) {
    const [undone] = selectUndone(store.getState());
    const [item] = selectUnsent(store.getState());
    if (undone) await outbox.discard(undone);
    else if (item) await pushOne(parts, item);
    else return;
  }
}
