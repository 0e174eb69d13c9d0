import type {Accepted, PingSubmission, Submission} from '@draybook/domain';
import type {AxiosInstance} from 'axios';
import {selectUnsent} from '../features/outboxSelectors';
import {outboxSlice} from '../features/outboxSlice';
import type {AppStore} from '../features/store';
import {Failure, isTemporary, problemOf} from '../services/problems';
import type {Outbox} from './Outbox';

/** After this many failures of a healthy server, an item is set aside so that the rest can go. */
const MOST_ATTEMPTS = 3;

export async function submit(
  http: AxiosInstance,
  submission: Submission | PingSubmission,
): Promise<void> {
  const sentAt = new Date().toISOString();
  const {data} = await http.post<Accepted>('/outbox', {...submission, sentAt});
  // A hotspot's log-in page answers 200 as well.
  if (data.id !== submission.id) throw new Failure({code: 'unreachable'});
}

/** Sends the waiting items in order. It throws when the server can't be reached. */
export async function push(store: AppStore, http: AxiosInstance, outbox: Outbox): Promise<void> {
  for (;;) {
    const [item] = selectUnsent(store.getState());
    if (!item) return;
    const {id, entity, payload, actor} = item;
    try {
      await submit(http, {id, entity, payload, createdAt: actor.at});
      store.dispatch(outboxSlice.actions.accepted(id));
    } catch (error) {
      const problem = problemOf(error);
      if (problem.code === 'serverError') {
        await http.get('/health');
        const attempts = item.attempts + 1;
        await outbox.mark(item, {attempts});
        if (attempts < MOST_ATTEMPTS) throw error;
      } else if (isTemporary(problem)) {
        throw error;
      }
      await outbox.mark(item, {lastError: problem});
    }
  }
}
