import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {showProblem} from '../components';
import {useDevice} from '../context/DeviceContext';

export type Place = {name: string; address?: string; lat: number | null; lng: number | null};

/** A position that was captured at the door is surer than an address. */
export function mapsUrlOf({name, address = '', lat, lng}: Place, os = Platform.OS): string {
  const isApple = os === 'ios';
  if (lat === null || lng === null) {
    return `${isApple ? 'https://maps.apple.com/' : 'geo:0,0'}?q=${encodeURIComponent(address)}`;
  }
  return isApple
    ? `https://maps.apple.com/?ll=${lat},${lng}&q=${encodeURIComponent(name)}`
    : `geo:${lat},${lng}?q=${lat},${lng}`;
}

/** Shows a place in the phone's own maps. */
export function useOpenMaps(): (place: Place) => Promise<void> {
  const {t} = useTranslation();
  const {openUrl} = useDevice();
  return place => openUrl(mapsUrlOf(place)).catch(() => showProblem(t('customers.noMaps')));
}
