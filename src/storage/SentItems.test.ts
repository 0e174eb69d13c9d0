import {DAY_MS} from '@draybook/domain';
import {createMemoryStorage} from '../../dev/standIns/storage';
import {Disk} from './Disk';
import {SentItems} from './SentItems';

const open = async storage => new SentItems(await Disk.open(storage, ''));
const onDay = day => new Date(day * DAY_MS);

test('a sent item is kept for seven days', async () => {
  const sent = await open(createMemoryStorage(new Map()));
  await sent.keep([{id: 'old'}], onDay(0));
  await sent.keep([{id: 'recent'}], onDay(1));

  await sent.keep([], onDay(8));

  expect(sent.ids()).toEqual(['recent']);
});

test('sent items keep their order over a restart', async () => {
  const storage = createMemoryStorage(new Map());
  const ids = [...'zyxwvutsrqpo'];
  await (
    await open(storage)
  ).keep(
    ids.map(id => ({id})),
    onDay(0),
  );

  expect((await open(storage)).ids()).toEqual(ids);
});
