import {useWindowDimensions} from 'react-native';

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > 1.15;
}
