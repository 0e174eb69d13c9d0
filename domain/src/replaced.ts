import {addMs, DAY_MS} from './days';

/** A value that another has replaced, and the last instant at which it counts. */
export type Replaced<Value> = {value: Value; until: string};

/** An order taken offline may carry a price or a deposit for this long after it was replaced. */
const GRACE_DAYS = 14;

export function endOfGrace(replacedAt: string): string {
  return addMs(replacedAt, GRACE_DAYS * DAY_MS);
}

/** The history of a field after an edit. It lists each value once, and never today's. */
export function historyAfter<Value>(
  history: Replaced<Value>[],
  {from, to, until}: {from: Value; to: Value; until: string},
): Replaced<Value>[] {
  return [...history, {value: from, until}].filter(({value}) => value !== to);
}
