import {screen, waitFor} from '@testing-library/react-native';
import {createStandInDevice} from '../../dev/standIns';
import {ApiClient} from '../../src/services/ApiClient';
import {openWorkspace} from '../../src/sync/openWorkspace';
import {Tracker} from '../../src/sync/Tracker';
import {atTheDoor} from '../support/signOff';

async function onTheRoad(access = 'granted', answer = access) {
  const door = await atTheDoor(({location, permissions}) => {
    location.set({lat: 38.9, lng: -77.04});
    permissions.set('backgroundLocation', access, answer);
  });
  const {phone, manager, id} = door;
  return {
    ...door,
    trackingIs: isOn => waitFor(() => expect(phone.tracking.isOn).toBe(isOn)),
    pingsOnDisk: () => [...phone.storage.entries.keys()].filter(key => key.includes('/ping/')),
    isSeen: () =>
      waitFor(async () =>
        expect((await manager.call('GET', `/deliveries/${id}/last-seen`)).at).not.toBeNull(),
      ),
  };
}

test('a ping made offline counts as no waiting work, and is sent after a restart', async () => {
  const {phone, pingsOnDisk, isSeen} = await onTheRoad();
  await phone.tap('Back');
  await phone.goOffline();

  phone.tracking.emit();

  await waitFor(() => expect(pingsOnDisk()).toHaveLength(1));
  expect(screen.getByText('Offline · Van 1')).toBeVisible();
  await phone.restart();
  await phone.goOnline();
  await isSeen();
});

test('a refused ping is dropped, and the next one goes', async () => {
  const {phone, pingsOnDisk, isSeen} = await onTheRoad();
  phone.line.faults.push({path: '/outbox', fault: {status: 400, body: '{"code":"invalid"}'}});

  phone.tracking.emit();
  phone.tracking.emit();

  await isSeen();
  await waitFor(() => expect(pingsOnDisk()).toEqual([]));
  expect(phone.line.passed.filter(path => path === '/outbox')).toHaveLength(1);
});

test('with the app swiped away, pings go on until the last delivery ends', async () => {
  const {phone, keeper, id, isSeen, trackingIs} = await onTheRoad();
  screen.unmount();

  phone.tracking.emit();
  await isSeen();

  await keeper.send('orderCancel', {orderId: id, reason: 'Ordered twice'});
  phone.tracking.emit();
  await trackingIs(false);
});

test('reopening the app closes the workspace that ran without it, and tracks afresh', async () => {
  const {phone, trackingIs} = await onTheRoad();
  const stop = jest.spyOn(phone.device.tracking, 'stop');

  await phone.restart();

  await trackingIs(true);
  expect(stop).toHaveBeenCalledTimes(1);
});

test('signing out stops the pings', async () => {
  const {phone, trackingIs} = await onTheRoad();
  await trackingIs(true);
  await phone.tap('Back');
  await phone.open('Settings');

  await phone.tap('Sign out');
  await phone.sees('Cancel');
  await phone.tap('Sign out');

  await trackingIs(false);
});

test("opening another company's workspace stops the pings", async () => {
  const {phone, driver, trackingIs} = await onTheRoad();
  await trackingIs(true);
  const api = new ApiClient(phone.line.url, driver.login, {});

  await openWorkspace(phone.device, api, driver.userId, {id: 'another-company', role: 'driver'});

  expect(phone.tracking.isOn).toBe(false);
});

test('the app says why before it asks, and starts once access is granted', async () => {
  const {phone, trackingIs} = await onTheRoad('denied', 'granted');
  await phone.tap('Share your location');
  await phone.sees(/every 5 minutes, also when the app is closed/);
  expect(phone.permissions.statusOf('backgroundLocation')).toBe('denied');
  expect(phone.tracking.isOn).toBe(false);

  await phone.tap('Continue');

  await trackingIs(true);
});

test("blocked access offers the phone's settings, and holds up no work", async () => {
  const {phone} = await onTheRoad('blocked');

  for (const control of ['Share your location', 'Open settings', 'Not now', 'Send code']) {
    await phone.tap(control);
  }

  await phone.sees('Ask for the 6-digit code');
  expect(phone.permissions.timesSettingsOpened).toBe(1);
});

test('a driver whose location is switched off is told, and turns it on from there', async () => {
  const {phone, trackingIs} = await onTheRoad();
  await trackingIs(true);

  phone.tracking.turnLocationOff('agrees');
  await phone.tap('Location is turned off');

  await trackingIs(true);
  expect(screen.queryByText('Location is turned off')).toBeNull();
});

test('a driver who declines to turn location on isn’t asked again on returning to the app', async () => {
  const {device, controls} = createStandInDevice();
  controls.permissions.set('backgroundLocation', 'granted');
  controls.tracking.turnLocationOff('declines');
  const tracker = new Tracker(device, () => {});
  tracker.setNeeded(true);
  await waitFor(() => expect(tracker.isLocationOff).toBe(true));

  await tracker.startIfAllowed();

  expect(controls.tracking.timesAsked).toBe(1);
});
