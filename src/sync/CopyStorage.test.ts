import {emptyBooks} from '@draybook/domain';
import {createMemoryStorage} from '../../dev/standIns/storage';
import {CopyStorage} from './CopyStorage';

const copyWith = name => ({
  books: {...emptyBooks(), suppliers: {1: {name}}},
  cursor: 'c',
  syncedAt: 'now',
});
const large = copyWith('€🍺'.repeat(500_000));

async function afterSaving(...copies) {
  const entries = new Map();
  const storage = new CopyStorage(createMemoryStorage(entries));
  for (const copy of copies) await storage.setItem('copy', copy);
  return entries;
}

test('no entry of a large table is over 1 MB', async () => {
  const sizes = [...(await afterSaving(large)).values()].map(text => Buffer.byteLength(text));

  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
});

test('a large table comes back whole through UTF-8', async () => {
  const stored = [...(await afterSaving(large))].map(([key, text]) => [
    key,
    Buffer.from(text).toString(),
  ]);

  expect(await new CopyStorage(createMemoryStorage(new Map(stored))).getItem('copy')).toEqual(
    large,
  );
});

test('a table that shrinks leaves no parts behind', async () => {
  const small = copyWith('Vale');

  expect(await afterSaving(large, small)).toEqual(await afterSaving(small));
});
