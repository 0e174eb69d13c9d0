import {Platform} from 'react-native';

/** Declares tests that are about one platform. */
export function on(platform, declareTests) {
  if (Platform.OS === platform) describe(`on ${platform}`, declareTests);
}
