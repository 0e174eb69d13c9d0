import {setTimeout as sleep} from 'node:timers/promises';

/** An instant that is later than all work so far and earlier than all that follows. */
export async function moment() {
  await sleep(2);
  const now = new Date().toISOString();
  await sleep(2);
  return now;
}
