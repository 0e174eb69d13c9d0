import {hash} from 'node:crypto';

/** The same seed always gives the same throws. */
export function diceOf(seed) {
  let throws = 0;
  const below = limit => hash('md5', `${seed} ${throws++}`, 'buffer').readUInt32BE() % limit;
  return {
    /** From 1 to `most`, or 0 when there is nothing to choose from. */
    upTo: most => (most > 0 ? 1 + below(most) : 0),
    oneOf: choices => choices[below(choices.length)],
    oneIn: times => below(times) === 0,
  };
}
