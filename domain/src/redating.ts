import type {Entity, Payloads} from './commands';

type Correct = (at: string) => string;

/** The commands whose payload holds times of its own. */
const redaters: {[Name in Entity]?: (payload: Payloads[Name], correct: Correct) => Payloads[Name]} =
  {
    stockCount: (count, correct) => ({
      ...count,
      lines: count.lines.map(line =>
        line.countedAt ? {...line, countedAt: correct(line.countedAt)} : line,
      ),
    }),
  };

/** A payload with its times corrected, for a clock that turns out to be wrong. */
export function redatedPayload<Name extends Entity>(
  {entity, payload}: {entity: Name; payload: Payloads[Name]},
  correct: Correct,
): Payloads[Name] {
  return redaters[entity]?.(payload, correct) ?? payload;
}
