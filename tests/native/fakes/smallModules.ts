import {DeviceEventEmitter, NativeModules} from 'react-native';

// Native modules with next to no behaviour of their own.

export const display = {isKeptAwake: false};

NativeModules.ReactNativeKCKeepAwake = {
  activate: () => (display.isKeptAwake = true),
  deactivate: () => (display.isKeptAwake = false),
};

export const motor = {triggerPattern: jest.fn()};
NativeModules.RNHapticFeedback = motor;

export const appAuth = {authorize: jest.fn()};
NativeModules.RNAppAuth = appAuth;

export const dateDialog = {open: jest.fn(), dismiss: jest.fn()};
NativeModules.RNCDatePicker = dateDialog;
for (const unused of ['RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker']) {
  NativeModules[unused] = {};
}

let connection = {type: 'wifi', isConnected: true};

export function setConnection(next) {
  connection = next;
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', next);
}

NativeModules.RNCNetInfo = {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => connection,
};

beforeEach(jest.clearAllMocks);
