import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import {tracking} from '../../src/device/tracking';

const phone = vi.hoisted(() => ({
  platform: {OS: 'android'},
  access: 'granted',
  isServiceRunning: false,
  watchers: new Set<(fix: object) => void>(),
}));

vi.mock('react-native', () => ({Platform: phone.platform}));
vi.mock('react-native-geolocation-service', () => ({
  default: {
    watchPosition: (watcher: (fix: object) => void) => {
      phone.watchers.add(watcher);
      return watcher;
    },
    clearWatch: (watcher: (fix: object) => void) => phone.watchers.delete(watcher),
  },
}));
vi.mock('../../src/device/permissions', () => ({permissions: {check: async () => phone.access}}));
vi.mock('../../src/device/foregroundService', () => ({
  startForegroundService: async () => (phone.isServiceRunning = true),
  stopForegroundService: async () => (phone.isServiceRunning = false),
}));

const MINUTE = 60_000;
let reportedMinutes: number[];

const everyFiveMinutes = {
  everyMs: 5 * MINUTE,
  notice: {title: 'Delivery under way', body: 'Sharing your position'},
  onPosition: () => reportedMinutes.push(Date.now() / MINUTE),
};

function fixesAt(...minutes: number[]): void {
  for (const minute of minutes) {
    vi.setSystemTime(minute * MINUTE);
    phone.watchers.forEach(watcher => watcher({coords: {latitude: 40.4, longitude: -3.7}}));
  }
}

beforeEach(() => {
  vi.setSystemTime(0);
  phone.platform.OS = 'android';
  phone.access = 'granted';
  reportedMinutes = [];
});

afterEach(async () => {
  await tracking.stop();
  vi.useRealTimers();
});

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

  expect(phone.watchers.size).toBe(0);
  expect(phone.isServiceRunning).toBe(false);
});

test('Android follows the phone from a foreground service', async () => {
  await tracking.start(everyFiveMinutes);

  expect(phone.isServiceRunning).toBe(true);
});

test('iOS starts no service', async () => {
  phone.platform.OS = 'ios';

  await tracking.start(everyFiveMinutes);

  expect(phone.isServiceRunning).toBe(false);
});

test('without location access nothing starts', async () => {
  phone.access = 'denied';

  await tracking.start(everyFiveMinutes);

  expect(phone.watchers.size).toBe(0);
  expect(phone.isServiceRunning).toBe(false);
});
