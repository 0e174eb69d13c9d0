import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';
import {access} from './permissions';

// The native sides of the location library, as in FusedLocationProvider.java and
// RNFusedLocation.swift, and of Notifee's foreground service.

const FIX = {coords: {latitude: 40.4, longitude: -3.7}};
const POSITION_UNAVAILABLE = {code: 2, message: 'No location provider available.'};
const TIMEOUT = {code: 3, message: 'Location request timed out.'};

export const gps = {
  fix: () => gps.isWatched && DeviceEventEmitter.emit('geolocationDidChange', FIX),
  fail: () => DeviceEventEmitter.emit('geolocationError', POSITION_UNAVAILABLE),
};

export const service = {};

beforeEach(() => {
  Object.assign(gps, {isSwitchedOn: true, hasSky: true, isWatched: false, dialogsDeclined: 0});
  Object.assign(service, {notice: null, isRefused: false});
  access.statuses = {ACCESS_FINE_LOCATION: 'granted', LOCATION_WHEN_IN_USE: 'granted'};
});

/** Android offers to turn location on unless told not to, and this user says no. */
function declineDialog({showLocationDialog = true}) {
  if (Platform.OS === 'android' && showLocationDialog) gps.dialogsDeclined += 1;
}

NativeModules.RNFusedLocation = {
  addListener() {},
  removeListeners() {},
  getCurrentPosition(options, onFix, onError) {
    if (gps.isSwitchedOn) return gps.hasSky ? onFix(FIX) : onError(TIMEOUT);
    declineDialog(options);
    onError(POSITION_UNAVAILABLE);
  },
  startObserving(options) {
    gps.isWatched = gps.isSwitchedOn;
    if (gps.isSwitchedOn) return;
    declineDialog(options);
    queueMicrotask(gps.fail);
  },
  stopObserving: () => (gps.isWatched = false),
};

NativeModules.NotifeeApiModule = {
  ANDROID_API_LEVEL: 34,
  addListener() {},
  removeListeners() {},
  requestPermission: async () => ({authorizationStatus: 1}),
  createChannel: async () => {},
  async displayNotification({title, android}) {
    if (service.isRefused) throw new Error('startForegroundService() not allowed');
    if (android.asForegroundService) service.notice = title;
  },
  stopForegroundService: async () => void (service.notice = null),
};
