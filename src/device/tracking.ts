import {Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import type {Tracking, TrackingOptions} from './Device';
import {startForegroundService, stopForegroundService} from './foregroundService';
import {permissions} from './permissions';

/** Android's timing is loose, so asking for one fix a period would leave some periods empty. */
const FIXES_PER_PERIOD = 5;

let watchId: number | null = null;
let lastStep: Promise<void> = Promise.resolve();

export const tracking: Tracking = {
  start: options => inTurn(() => start(options)),
  stop: () => inTurn(stop),
};

/** A stop that overtook a start would leave the phone followed after the delivery has ended. */
function inTurn(step: () => Promise<void>): Promise<void> {
  lastStep = lastStep.then(step, step);
  return lastStep;
}

async function start(options: TrackingOptions): Promise<void> {
  // Android ends an app that starts a location service without access.
  if ((await permissions.check('location')) !== 'granted') {
    throw new Error('The app has no access to the location.');
  }
  if (Platform.OS === 'android') {
    await startForegroundService(options.notice);
  }
  clearWatch();
  watchId = watch(options);
}

async function stop(): Promise<void> {
  clearWatch();
  if (Platform.OS === 'android') {
    await stopForegroundService();
  }
}

/** Reports the first fix of each period. iOS has no interval, and sends fixes as it gets them. */
function watch({everyMs, mayAsk, onPosition, onLocationOff}: TrackingOptions): number {
  const startedAt = Date.now();
  let reportedPeriod: number | null = null;

  return Geolocation.watchPosition(
    ({coords}) => {
      const period = Math.floor((Date.now() - startedAt) / everyMs);
      if (period !== reportedPeriod) {
        reportedPeriod = period;
        onPosition({lat: coords.latitude, lng: coords.longitude});
      }
    },
    () => {
      // iOS keeps trying after an error. Android may never have started, and doesn't say.
      if (Platform.OS !== 'android') return;
      void tracking.stop();
      onLocationOff();
    },
    {
      accuracy: {android: 'high', ios: 'hundredMeters'},
      interval: everyMs / FIXES_PER_PERIOD,
      // A parked van reports too.
      distanceFilter: 0,
      showLocationDialog: mayAsk,
      forceRequestLocation: true,
      showsBackgroundLocationIndicator: true,
    },
  );
}

function clearWatch(): void {
  if (watchId !== null) {
    Geolocation.clearWatch(watchId);
    watchId = null;
  }
}
