import {act} from '@testing-library/react-native';
import {useLayoutEffect} from 'react';
import {Platform, View} from 'react-native';
import {files} from './files';

// The native side of VisionCamera and its barcode scanner, as in HybridCameraSession.kt and in
// HybridBarcodeScannerOutput.kt and .swift. The libraries' own JavaScript runs on top of it.

const SENSOR = {width: 1280, height: 720};
const PANEL = {x: 0, y: 0, width: 390, height: 180};
const IOS_PREVIEW_SCALE = 0.5;

let bound = null;
let isTilted = false;
let isTorchOn = false;
let refusal = null;

beforeEach(() => {
  [bound, isTilted, isTorchOn, refusal] = [null, false, false, null];
});

function createSession() {
  const listeners = {started: new Set(), stopped: new Set()};
  const listenerOf = event => listener => {
    listeners[event].add(listener);
    return {remove: () => listeners[event].delete(listener)};
  };
  const controller = {
    dispose() {},
    async setTorchMode(mode) {
      if (!session.isRunning) throw new Error('Camera is not active.');
      isTorchOn = mode === 'on';
    },
  };

  async function setRunning(isRunning) {
    session.isRunning = isRunning;
    for (const listener of listeners[isRunning ? 'started' : 'stopped']) listener();
  }

  const session = {
    isRunning: false,
    // Whatever was bound is unbound first, and its session is not told.
    async configure([connection]) {
      bound = null;
      if (!connection) return [];
      if (refusal) throw refusal;
      bound = {session, outputs: connection.outputs.map(({output}) => output)};
      return [controller];
    },
    start: () => setRunning(true),
    stop: () => setRunning(false),
    dispose: () => (bound = null),
    addOnStartedListener: listenerOf('started'),
    addOnStoppedListener: listenerOf('stopped'),
    addOnErrorListener: () => ({remove() {}}),
  };
  return session;
}

const runningOutputs = () => (bound?.session.isRunning ? bound.outputs : []);

function imageOf(width, height) {
  return {
    width,
    height,
    resizeAsync: async (...size) => imageOf(...size),
    saveToFileAsync: async (path, format) => files.write(path, `${format} ${width}x${height}`),
  };
}

function createPhotoOutput() {
  const output = {
    async capturePhoto() {
      if (!runningOutputs().includes(output)) throw new Error('Not bound to a valid Camera');
      return {toImageAsync: async () => imageOf(3024, 4032), dispose() {}};
    },
  };
  return output;
}

/** Android turns the frame to its output's orientation, and iOS never turns it. */
function boxOf({across = 0.5, down = 0.5}, {options, outputOrientation}) {
  const isUpright = Platform.OS === 'android' && outputOrientation === 'up';
  const isScaled = Platform.OS === 'ios' && options.outputResolution !== 'full';
  const middle = isUpright
    ? [across * SENSOR.height, down * SENSOR.width]
    : [down * SENSOR.width, (1 - across) * SENSOR.height];
  const [x, y] = middle.map(pixels => pixels * (isScaled ? IOS_PREVIEW_SCALE : 1));
  return {left: x - 40, right: x + 40, top: y - 40, bottom: y + 40};
}

function PreviewView({onLayout}) {
  useLayoutEffect(() => void onLayout?.({nativeEvent: {layout: PANEL}}), [onLayout]);
  return <View />;
}

const hybridObjects = {
  CameraFactory: {
    createCameraSession: async () => createSession(),
    createDeviceFactory: async () => ({cameraDevices: [], addOnCameraDevicesChangedListener() {}}),
    createOrientationManager: source => ({
      currentOrientation: source === 'device' && isTilted ? 'left' : 'up',
      startOrientationUpdates() {},
      stopOrientationUpdates() {},
    }),
    createPhotoOutput,
    createPreviewOutput: () => ({}),
    createTapToFocusGestureController: () => ({}),
  },
  BarcodeScannerFactory: {
    createBarcodeScannerOutput: options => ({options, currentResolution: SENSOR}),
  },
};

jest.doMock('react-native-nitro-modules', () => ({
  NitroModules: {createHybridObject: name => hybridObjects[name]},
  getHostComponent: () => PreviewView,
  callback: f => ({f}),
}));

export const lens = {
  /**
   * Takes a frame, and returns the way to finish reading it. A code's `across` and `down` run from
   * 0 to 1 over the upright frame, whose middle quarter the panel shows.
   */
  startReading(...codes) {
    const output = runningOutputs().find(each => each.options);
    return () =>
      act(async () =>
        output?.options.onBarcodeScanned(
          codes.map(code => ({format: 'code-128', ...code, boundingBox: boxOf(code, output)})),
        ),
      );
  },
  sees: (...codes) => lens.startReading(...codes)(),
  tilt: () => (isTilted = true),
  refuse: error => (refusal = error),
  isTorchOn: () => isTorchOn,
};
