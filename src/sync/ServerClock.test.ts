import {DAY_MS} from '@draybook/domain';
import {createMemoryStorage} from '../../dev/standIns/storage';
import {Disk} from '../storage/Disk';
import {ServerClock} from './ServerClock';

const START = Date.parse('2027-03-01T08:00:00Z');
const MINUTE = 60_000;

afterEach(() => jest.restoreAllMocks());

/** A phone that has just synced. Times are in minutes since then. */
async function syncedPhone(offMs = 0) {
  const disk = await Disk.open(createMemoryStorage(new Map()), '');
  let clock = await ServerClock.open(disk, []);
  let stamps = [];
  const phone = {
    minute: 0,
    offMs,
    works(minute) {
      phone.minute = minute;
      stamps.push(clock.now().toISOString());
    },
    async syncs(minute, takesMs = 0) {
      phone.minute = minute;
      const now = new Date(START + minute * MINUTE - takesMs / 2).toISOString();
      const reading = {now, askedAtMs: Date.now() - takesMs, answeredAtMs: Date.now()};
      stamps = stamps.map(await clock.set(reading));
    },
    restarts: async () => (clock = await ServerClock.open(disk, stamps)),
    dates: () => stamps.map(at => Math.round((Date.parse(at) - START) / 1_000) / 60),
  };
  jest.spyOn(Date, 'now').mockImplementation(() => START + phone.minute * MINUTE + phone.offMs);
  await phone.syncs(0);
  return phone;
}

test.each([-200 * DAY_MS, -40_000, 40_000])(
  'a clock that is %i ms off dates work to the second, also after a restart',
  async offMs => {
    const phone = await syncedPhone(offMs);
    await phone.restarts();

    phone.works(10);

    expect(phone.dates()).toEqual([10]);
  },
);

test('correcting a slow clock before sending leaves the date as it was', async () => {
  const phone = await syncedPhone(-200 * DAY_MS);
  phone.works(10);
  phone.offMs = 0;

  await phone.syncs(30);

  expect(phone.dates()).toEqual([10]);
});

test.each([-200, 200])(
  'work after a change of %i days is put right by the next sync',
  async days => {
    const phone = await syncedPhone();
    phone.works(10);
    phone.offMs = days * DAY_MS;
    phone.works(20);

    await phone.syncs(30);

    expect(phone.dates()).toEqual([10, 20]);
  },
);

test('work on a clock that was slow only between two syncs is dated at the first', async () => {
  const phone = await syncedPhone();
  phone.offMs = -200 * DAY_MS;
  phone.works(10);
  phone.offMs = 0;

  await phone.syncs(30);

  expect(phone.dates()).toEqual([0]);
});

test('work on a clock that was fast only between two syncs is dated at the second', async () => {
  const phone = await syncedPhone();
  phone.offMs = 200 * DAY_MS;
  phone.works(10);
  phone.offMs = 0;

  await phone.syncs(30);

  expect(phone.dates()).toEqual([30]);
});

test('a slow line does not move a clock that is right', async () => {
  const phone = await syncedPhone();
  await phone.syncs(5, 14_000);

  phone.works(10);

  expect(phone.dates()).toEqual([10]);
});
