import {beforeEach, expect, test, vi} from 'vitest';
import {permissions} from '../../src/device/permissions';

const phone = vi.hoisted(() => ({
  platform: {OS: 'android', Version: 34},
  answers: {} as Record<string, string>,
  asked: [] as string[][],
}));

vi.mock('react-native', () => ({Platform: phone.platform}));
vi.mock('react-native-permissions', () => {
  const checkMultiple = async (names: string[]) =>
    Object.fromEntries(names.map(name => [name, phone.answers[name] ?? 'denied']));
  return {
    PERMISSIONS: {
      ANDROID: {
        CAMERA: 'camera',
        ACCESS_FINE_LOCATION: 'fine',
        ACCESS_COARSE_LOCATION: 'coarse',
        ACCESS_BACKGROUND_LOCATION: 'background',
      },
    },
    checkMultiple,
    requestMultiple: (names: string[]) => {
      phone.asked.push(names);
      return checkMultiple(names);
    },
  };
});

beforeEach(() => {
  phone.platform.Version = 34;
  phone.asked = [];
});

test('an approximate location counts as granted', async () => {
  phone.answers = {fine: 'blocked', coarse: 'granted'};

  expect(await permissions.request('location')).toBe('granted');
});

test('a camera that is unavailable cannot be asked for again', async () => {
  phone.answers = {camera: 'unavailable'};

  expect(await permissions.check('camera')).toBe('blocked');
});

test('background location is asked for after location while in use', async () => {
  phone.answers = {fine: 'granted'};

  await permissions.request('backgroundLocation');

  expect(phone.asked).toEqual([['fine', 'coarse'], ['background']]);
});

test('someone who refuses location is not asked for background location', async () => {
  phone.answers = {};

  await permissions.request('backgroundLocation');

  expect(phone.asked).toEqual([['fine', 'coarse']]);
});

test('before Android 10, location includes the background', async () => {
  phone.platform.Version = 28;
  phone.answers = {fine: 'granted', background: 'unavailable'};

  expect(await permissions.check('backgroundLocation')).toBe('granted');
});
