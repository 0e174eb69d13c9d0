import {useFocusEffect} from '@react-navigation/native';
import {useDevice} from '../context/DeviceContext';

/** Keeps the phone's screen on for as long as this screen is on top. */
export function useStayAwake(): void {
  useFocusEffect(useDevice().keepAwake);
}
