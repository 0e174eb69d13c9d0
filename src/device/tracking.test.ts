import {setImmediate as settle} from 'node:timers/promises';
import {gps, service} from '../../tests/native/fakes/location';
import {access} from '../../tests/native/fakes/permissions';
import {on} from '../../tests/native/fakes/platforms';
import {tracking} from './tracking';

const MINUTE = 60_000;
const clock = jest.spyOn(Date, 'now');
let reportedMinutes;

const everyFiveMinutes = {
  everyMs: 5 * MINUTE,
  notice: {title: 'Delivery under way', body: 'Sharing your position'},
  mayAsk: true,
  onPosition: () => reportedMinutes.push(Date.now() / MINUTE),
  onLocationOff: jest.fn(),
};

function fixesAt(...minutes) {
  for (const minute of minutes) {
    clock.mockReturnValue(minute * MINUTE);
    gps.fix();
  }
}

beforeEach(() => {
  jest.clearAllMocks();
  clock.mockReturnValue(0);
  reportedMinutes = [];
});
afterEach(() => tracking.stop());

test('a stream of fixes gives one position every five minutes', async () => {
  await tracking.start(everyFiveMinutes);

  fixesAt(0, 1, 4, 5, 6, 9, 11, 14, 15);

  expect(reportedMinutes).toEqual([0, 5, 11, 15]);
});

test('starting twice reports each position once', async () => {
  await tracking.start(everyFiveMinutes);
  await tracking.start(everyFiveMinutes);

  fixesAt(0, 5);

  expect(reportedMinutes).toEqual([0, 5]);
});

test('a stop that comes before the start has finished still ends the tracking', async () => {
  await Promise.all([tracking.start(everyFiveMinutes), tracking.stop()]);

  expect(gps.isWatched).toBe(false);
  expect(service.notice).toBeNull();
});

test('without location access the start is refused', async () => {
  access.statuses = {};

  await expect(tracking.start(everyFiveMinutes)).rejects.toThrow('no access');
  expect(service.notice).toBeNull();
});

on('android', () => {
  test('the phone is followed behind a standing notice', async () => {
    await tracking.start(everyFiveMinutes);

    expect(service.notice).toBe('Delivery under way');
  });

  test('a service that was refused in the background can be started later', async () => {
    service.isRefused = true;
    await expect(tracking.start(everyFiveMinutes)).rejects.toThrow('not allowed');

    service.isRefused = false;
    await tracking.start(everyFiveMinutes);

    expect(gps.isWatched).toBe(true);
  });

  test('declining to turn location on is reported, and takes the notice away', async () => {
    gps.isSwitchedOn = false;

    await tracking.start(everyFiveMinutes);
    await settle();

    expect(gps.dialogsDeclined).toBe(1);
    expect(everyFiveMinutes.onLocationOff).toHaveBeenCalledTimes(1);
    expect(service.notice).toBeNull();
  });

  test('a start that may not ask shows no dialog', async () => {
    gps.isSwitchedOn = false;

    await tracking.start({...everyFiveMinutes, mayAsk: false});

    expect(gps.dialogsDeclined).toBe(0);
  });

  test('once location is on again, the next start works', async () => {
    gps.isSwitchedOn = false;
    await tracking.start(everyFiveMinutes);
    await settle();

    gps.isSwitchedOn = true;
    await tracking.start(everyFiveMinutes);
    fixesAt(1);

    expect(reportedMinutes).toEqual([1]);
  });
});

on('ios', () => {
  test('no service is started', async () => {
    await tracking.start(everyFiveMinutes);

    expect(service.notice).toBeNull();
  });

  test('positions go on after a tunnel', async () => {
    await tracking.start(everyFiveMinutes);

    gps.fail();
    await settle();
    fixesAt(6);

    expect(reportedMinutes).toEqual([6]);
  });
});
