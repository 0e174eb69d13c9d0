import {createMemoryStorage} from '../../dev/standIns/storage';
import {Shelf} from './Shelf';

const long = '€🍺'.repeat(500_000);

const shelfOn = entries => new Shelf(createMemoryStorage(entries), 'ana/');

/** Saves each value as the same draft, with a restart before each. */
async function afterSaving(...values) {
  const entries = new Map();
  for (const value of values) {
    const shelf = shelfOn(entries);
    await shelf.readFolder('draft');
    await shelf.write({'draft/count': value});
  }
  return entries;
}

test('no entry of a long draft is over 1 MB', async () => {
  const sizes = [...(await afterSaving(long)).values()].map(text => Buffer.byteLength(text));

  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
});

test('a long draft comes back whole', async () => {
  const shelf = shelfOn(await afterSaving(long));

  expect(await shelf.readFolder('draft')).toEqual(new Map([['count', long]]));
});

test('a draft that shrinks leaves no parts behind', async () => {
  expect(await afterSaving(long, 'short')).toEqual(await afterSaving('short'));
});

test('a long draft that is removed leaves nothing', async () => {
  expect((await afterSaving(long, null)).size).toBe(0);
});
