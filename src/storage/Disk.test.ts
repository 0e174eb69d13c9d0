import {createMemoryStorage} from '../../dev/standIns/storage';
import {Disk} from './Disk';

const long = '€🍺'.repeat(500_000);
const paged = [{note: 'Line one\nLine two'}, {lager: 1}, {stout: long}, {cider: 3}];

const diskOn = entries => Disk.open(createMemoryStorage(entries), 'ana/');

/** Saves each list of pieces under the same key, with a restart before each. */
async function afterSaving(...versions) {
  const entries = new Map();
  for (const pieces of versions) await (await diskOn(entries)).write({count: pieces});
  return entries;
}

test('no entry of a long value is over 1 MB', async () => {
  const sizes = [...(await afterSaving([long])).values()].map(text => Buffer.byteLength(text));

  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
});

test.each([
  ['a long value', [long]],
  ['a value in pieces', paged],
  ['a value with a field named pages', [{pages: 3}]],
])('%s comes back whole through UTF-8', async (_, pieces) => {
  const stored = [...(await afterSaving(pieces))].map(([key, text]) => [
    key,
    Buffer.from(text).toString(),
  ]);

  expect(await (await diskOn(new Map(stored))).read('count')).toEqual(pieces);
});

test('a value that shrinks leaves no parts behind', async () => {
  expect(await afterSaving([long], ['short'])).toEqual(await afterSaving(['short']));
});

test('a long value that is removed leaves nothing', async () => {
  expect((await afterSaving([long], [])).size).toBe(0);
});

test('a change to one piece writes only that piece', async () => {
  const storage = createMemoryStorage(await afterSaving(paged));
  const disk = await Disk.open(storage, 'ana/');
  const setMany = jest.spyOn(storage, 'setMany');

  await disk.write({count: (await disk.read('count')).with(1, {lager: 2})});

  expect(setMany.mock.calls).toEqual([[{'ana/count#1': '\n{"lager":2}'}]]);
});

test('a piece that a full disk turned away is saved with the next change', async () => {
  const entries = new Map();
  const storage = createMemoryStorage(entries);
  const disk = await Disk.open(storage, 'ana/');
  const [lager, stout] = [{lager: 2}, {stout: 1}];
  await disk.write({count: [{lager: 1}, stout]});
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('The disk is full'));
  await expect(disk.write({count: [lager, stout]})).rejects.toThrow('The disk is full');

  await disk.write({count: [lager, {stout: 2}]});

  expect(entries).toEqual(await afterSaving([{lager: 2}, {stout: 2}]));
});
