import {Platform} from 'react-native';
import {
  PERMISSIONS,
  checkMultiple,
  openSettings,
  requestMultiple,
  type Permission as SystemPermission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type {PermissionName, PermissionStatus, Permissions} from './Device';

const ANDROID_10 = 29;

export const permissions: Permissions = {
  async check(name: PermissionName): Promise<PermissionStatus> {
    return bestOf(await checkMultiple(systemPermissions()[name]));
  },

  async request(name: PermissionName): Promise<PermissionStatus> {
    // Both platforms offer "always" only to an app that already has "while in use".
    if (name === 'backgroundLocation') {
      const whileInUse = await permissions.request('location');
      if (whileInUse !== 'granted') {
        return whileInUse;
      }
    }
    return bestOf(await requestMultiple(systemPermissions()[name]));
  },

  openSettings(): Promise<void> {
    return openSettings('application');
  },
};

function systemPermissions(): Record<PermissionName, SystemPermission[]> {
  const {ANDROID, IOS} = PERMISSIONS;
  if (Platform.OS !== 'android') {
    return {
      camera: [IOS.CAMERA],
      location: [IOS.LOCATION_WHEN_IN_USE],
      backgroundLocation: [IOS.LOCATION_ALWAYS],
    };
  }
  // Android wants both asked for together, and lets the user grant the approximate one alone.
  const location = [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
  return {
    camera: [ANDROID.CAMERA],
    location,
    backgroundLocation:
      Platform.Version >= ANDROID_10 ? [ANDROID.ACCESS_BACKGROUND_LOCATION] : location,
  };
}

function bestOf(answers: Record<string, SystemStatus>): PermissionStatus {
  const statuses = Object.values(answers);
  if (statuses.includes('granted') || statuses.includes('limited')) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'denied' : 'blocked';
}
