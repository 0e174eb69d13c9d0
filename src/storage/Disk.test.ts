import {createMemoryStorage} from '../../dev/standIns/storage';
import {Shelf} from './Disk';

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

const paged = {note: 'Line one\nLine two', pages: [{lager: 1}, {stout: long}, {cider: 3}]};

test.each([
  ['pages', paged],
  ['no pages yet', {...paged, pages: []}],
])('a draft with %s comes back whole', async (_, draft) => {
  const shelf = shelfOn(await afterSaving(draft));

  expect(await shelf.readFolder('draft')).toEqual(new Map([['count', draft]]));
});

test('a change to one page writes only that page', async () => {
  const storage = createMemoryStorage();
  const shelf = new Shelf(storage, 'ana/');
  await shelf.write({'draft/count': paged});
  const setMany = jest.spyOn(storage, 'setMany');

  await shelf.write({'draft/count': {...paged, pages: paged.pages.with(0, {lager: 2})}});

  expect(setMany.mock.calls).toEqual([[{'ana/draft/count#1': '\n{"lager":2}'}]]);
});

test('a page that a full disk turned away is saved with the next change', async () => {
  const entries = new Map();
  const storage = createMemoryStorage(entries);
  const shelf = new Shelf(storage, 'ana/');
  await shelf.write({'draft/count': {pages: [{lager: 1}, {stout: 1}]}});
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('The disk is full'));
  await shelf.write({'draft/count': {pages: [{lager: 2}, {stout: 1}]}}).catch(() => {});

  await shelf.write({'draft/count': {pages: [{lager: 2}, {stout: 2}]}});

  expect(entries).toEqual(await afterSaving({pages: [{lager: 2}, {stout: 2}]}));
});
