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

const hundredLevels = Object.fromEntries(Array.from({length: 100}, (_, index) => [`p${index}`, 5]));
const stocked = stock => ({books: {...emptyBooks(), stock}, cursor: 'c', syncedAt: 'now'});
const storageOn = entries => new CopyStorage(createMemoryStorage(entries));

test('a change to one row writes that row, in one step with the cursor', async () => {
  const disk = createMemoryStorage();
  const storage = new CopyStorage(disk);
  await storage.setItem('copy', stocked({main: hundredLevels}));
  const setMany = jest.spyOn(disk, 'setMany');

  await storage.setItem('copy', stocked({main: {...hundredLevels, p7: 0}}));

  const written = setMany.mock.calls.map(([entries]) =>
    Object.values(entries).filter(text => text !== '{}'),
  );
  expect(written).toEqual([['{"p7":0}', expect.stringContaining('cursor')]]);
});

test('a removed row stays removed', async () => {
  const {p7: _removed, ...rest} = hundredLevels;

  const entries = await afterSaving(stocked({main: hundredLevels}), stocked({main: rest}));

  expect(await storageOn(entries).getItem('copy')).toEqual(stocked({main: rest}));
});

test('edits from before a restart are kept by the next write', async () => {
  const entries = await afterSaving(
    stocked({main: hundredLevels}),
    stocked({main: {...hundredLevels, p7: 0}}),
  );
  const storage = storageOn(entries);
  const {books} = await storage.getItem('copy');

  await storage.setItem('copy', stocked({main: {...books.stock.main, p8: 1}}));

  expect(await storageOn(entries).getItem('copy')).toEqual(
    stocked({main: {...hundredLevels, p7: 0, p8: 1}}),
  );
});

test('the write after a failed one brings the rows of both', async () => {
  const disk = createMemoryStorage();
  const storage = new CopyStorage(disk);
  await storage.setItem('copy', stocked({main: hundredLevels}));
  jest.spyOn(disk, 'setMany').mockRejectedValueOnce(new Error('The disk is full'));
  await storage.setItem('copy', stocked({main: {...hundredLevels, p7: 0}}));
  const latest = stocked({main: {...hundredLevels, p7: 0, p8: 1}});

  await storage.setItem('copy', latest);

  expect(await new CopyStorage(disk).getItem('copy')).toEqual(latest);
});

test('of two writes that overlap, the later one is what is stored', async () => {
  const entries = new Map();
  const storage = storageOn(entries);
  await storage.setItem('copy', stocked({main: hundredLevels}));
  const later = stocked({main: {...hundredLevels, p7: 0}});

  await Promise.all([storage.setItem('copy', stocked({main: {}})), storage.setItem('copy', later)]);

  expect(await storageOn(entries).getItem('copy')).toEqual(later);
});
