import {readdirSync} from 'node:fs';
import {join} from 'node:path';
// These clean up after each test. Loaded here, their hooks hold for the whole batch.
import '../support/phone';
import '../support/release';

/**
 * Jest loads the whole app anew for each file, which takes longer than most files' tests. So
 * `npm test` runs the files of a folder in a few batches. A file that mocks a module can't share
 * one, and belongs in `tests/apart/`.
 */
export function runBatch(folder, place = 1, batches = 1) {
  const root = join(__dirname, '..', folder);
  const files = readdirSync(root, {recursive: true}).filter(name => /\.test\.tsx?$/.test(name));
  for (const file of files.sort().filter((_, index) => index % batches === place - 1))
    describe(`${folder}/${file}`, () => void jest.requireActual(join(root, file)));
}
