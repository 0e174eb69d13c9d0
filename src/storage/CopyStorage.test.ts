import {emptyBooks} from '@draybook/domain';
import {createMemoryStorage} from '../../dev/standIns/storage';
import {CopyStorage} from './CopyStorage';
import {Disk} from './Disk';

const copyWith = name => ({
  books: {...emptyBooks(), suppliers: {1: {name}}},
  cursor: 'c',
  syncedAt: 'now',
});
const large = copyWith('€🍺'.repeat(500_000));

const storageOver = async storage => new CopyStorage(await Disk.open(storage, 'ana/'));
const storageOn = entries => storageOver(createMemoryStorage(entries));
const copyIn = async entries => (await storageOn(entries)).getItem('copy');

async function afterSaving(...copies) {
  const entries = new Map();
  const storage = await storageOn(entries);
  for (const copy of copies) await storage.setItem('copy', copy);
  return entries;
}

test('a large table comes back whole', async () => {
  expect(await copyIn(await afterSaving(large))).toEqual(large);
});

test('a table that shrinks leaves no parts behind', async () => {
  const small = copyWith('Vale');

  expect(await afterSaving(large, small)).toEqual(await afterSaving(small));
});

const hundredLevels = Object.fromEntries(Array.from({length: 100}, (_, index) => [`p${index}`, 5]));
const noRows = emptyBooks();
const stocked = stock => ({books: {...noRows, stock}, cursor: 'c', syncedAt: 'now'});

test('a change to one row writes that row, in one step with the cursor', async () => {
  const disk = createMemoryStorage();
  const storage = await storageOver(disk);
  await storage.setItem('copy', stocked({main: hundredLevels}));
  const setMany = jest.spyOn(disk, 'setMany');

  await storage.setItem('copy', stocked({main: {...hundredLevels, p7: 0}}));

  const written = setMany.mock.calls.map(([entries]) => Object.values(entries));
  expect(written).toEqual([['\n{"p7":0}', expect.stringContaining('cursor')]]);
});

test('a removed row stays removed', async () => {
  const {p7: _removed, ...rest} = hundredLevels;

  const entries = await afterSaving(stocked({main: hundredLevels}), stocked({main: rest}));

  expect(await copyIn(entries)).toEqual(stocked({main: rest}));
});

test('edits from before a restart are kept by the next write', async () => {
  const entries = await afterSaving(
    stocked({main: hundredLevels}),
    stocked({main: {...hundredLevels, p7: 0}}),
  );
  const storage = await storageOn(entries);
  const {books} = await storage.getItem('copy');

  await storage.setItem('copy', stocked({main: {...books.stock.main, p8: 1}}));

  expect(await copyIn(entries)).toEqual(stocked({main: {...hundredLevels, p7: 0, p8: 1}}));
});

test('the write after a failed one brings the rows of both', async () => {
  const disk = createMemoryStorage();
  const storage = await storageOver(disk);
  await storage.setItem('copy', stocked({main: hundredLevels}));
  jest.spyOn(disk, 'setMany').mockRejectedValueOnce(new Error('The disk is full'));
  await storage.setItem('copy', stocked({main: {...hundredLevels, p7: 0}}));
  await expect(storage.saved).rejects.toThrow('The disk is full');
  const latest = stocked({main: {...hundredLevels, p7: 0, p8: 1}});

  await storage.setItem('copy', latest);

  expect(await (await storageOver(disk)).getItem('copy')).toEqual(latest);
});

test('of two writes that overlap, the later one is what is stored', async () => {
  const entries = new Map();
  const storage = await storageOn(entries);
  await storage.setItem('copy', stocked({main: hundredLevels}));
  const later = stocked({main: {...hundredLevels, p7: 0}});

  await Promise.all([storage.setItem('copy', stocked({main: {}})), storage.setItem('copy', later)]);

  expect(await copyIn(entries)).toEqual(later);
});
