import {sumOf} from '@draybook/domain';
import {HttpProblem} from './problems';

const MOST_LEVELS = 10;
const MOST_LIST_ENTRIES = 20_000;

function listEntriesIn(value: unknown, level: number): number {
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) return 0;
  if (level > MOST_LEVELS)
    throw new HttpProblem(400, 'invalid', `The body nests more than ${MOST_LEVELS} levels deep.`);
  // Such an object throws wherever it is compared or turned into text.
  if (Object.hasOwn(value, 'toString'))
    throw new HttpProblem(400, 'invalid', 'No field may be named toString.');
  const own = Array.isArray(value) ? value.length : 0;
  return own + sumOf(Object.values(value), part => listEntriesIn(part, level + 1));
}

/** Runs before validation, which describes every bad entry and so needs far more memory than the body. */
export function mustBeOfSaneShape(body: unknown): void {
  if (listEntriesIn(body, 1) > MOST_LIST_ENTRIES) {
    throw new HttpProblem(
      413,
      'tooLarge',
      `The body's lists hold more than ${MOST_LIST_ENTRIES} entries.`,
    );
  }
}
