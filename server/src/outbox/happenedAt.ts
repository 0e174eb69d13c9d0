import {DAY_MS, type Submission} from '@draybook/domain';

/** A smaller difference between the clocks is the time on the way. */
const TOLERANCE_MS = 5_000;
const LONGEST_OFFLINE_MS = 2 * 365 * DAY_MS;

/** When an item was made, corrected for a sender whose clock is wrong. Never in the future. */
export function happenedAt(item: Pick<Submission, 'createdAt' | 'sentAt'>, now: Date): string {
  const clockError = item.sentAt ? Date.parse(item.sentAt) - now.getTime() : 0;
  const made = Date.parse(item.createdAt) - (Math.abs(clockError) > TOLERANCE_MS ? clockError : 0);
  const age = now.getTime() - made;
  return (age >= 0 && age < LONGEST_OFFLINE_MS ? new Date(made) : now).toISOString();
}
