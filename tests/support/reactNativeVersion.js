// Jest's preset reports React Native as version 1000, which sends the drawer down a deprecated path
// that it doesn't take on a phone.
const {Platform, ReactNativeVersion} = require('react-native');

const {major, minor, patch} = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, {major, minor, patch});
