import {access, setAndroidVersion} from '../../tests/native/fakes/permissions';
import {on} from '../../tests/native/fakes/platforms';
import {permissions} from './permissions';

const ALWAYS = expect.stringMatching(/BACKGROUND|ALWAYS/);

test('a camera that is unavailable cannot be asked for again', async () => {
  access.statuses = {CAMERA: 'unavailable'};

  expect(await permissions.check('camera')).toBe('blocked');
});

test('asking tells that access is blocked, without a dialog', async () => {
  access.statuses = {CAMERA: 'blocked'};

  expect(await permissions.request('camera')).toBe('blocked');
  expect(access.asked).toEqual([]);
});

test('background location is asked for after location while in use', async () => {
  access.answers = {ACCESS_FINE_LOCATION: 'granted', LOCATION_WHEN_IN_USE: 'granted'};

  await permissions.request('backgroundLocation');

  expect(access.asked[0]).toMatch(/FINE|WHEN_IN_USE/);
  expect(access.asked.at(-1)).toEqual(ALWAYS);
});

test('someone who refuses location is not asked for background location', async () => {
  expect(await permissions.request('backgroundLocation')).not.toBe('granted');
  expect(access.asked).not.toContainEqual(ALWAYS);
});

on('android', () => {
  test('an approximate location counts as granted', async () => {
    access.answers = {ACCESS_FINE_LOCATION: 'blocked', ACCESS_COARSE_LOCATION: 'granted'};

    expect(await permissions.request('location')).toBe('granted');
  });

  test('before Android 10, location includes the background', async () => {
    setAndroidVersion(28);
    access.statuses = {ACCESS_FINE_LOCATION: 'granted', ACCESS_BACKGROUND_LOCATION: 'unavailable'};

    expect(await permissions.check('backgroundLocation')).toBe('granted');
  });
});
