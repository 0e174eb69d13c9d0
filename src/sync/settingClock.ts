import {Failure} from '../services/problems';
import type {RoundParts} from './RoundParts';

/** Makes a call whose answer names the server's time, and dates the waiting work by that. */
export async function settingClock<Answer extends {now: string}>(
  {clock, outbox}: RoundParts,
  call: () => Promise<{data: Answer}>,
): Promise<Answer> {
  const askedAtMs = Date.now();
  const {data} = await call();
  // A hotspot's log-in page answers 200 as well.
  if (!data.now) throw new Failure({code: 'unreachable'});
  await outbox.redate(await clock.set({now: data.now, askedAtMs, answeredAtMs: Date.now()}));
  return data;
}
