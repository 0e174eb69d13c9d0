import Geolocation from 'react-native-geolocation-service';
import type {Position} from '@draybook/domain';

export function locate(): Promise<Position | null> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      () => resolve(null),
      {
        accuracy: {android: 'high', ios: 'nearestTenMeters'},
        timeout: 10_000,
        maximumAge: 15_000,
        // Android's offer to improve accuracy has no time limit, and would hold up a check-in.
        showLocationDialog: false,
        forceRequestLocation: true,
      },
    );
  });
}
