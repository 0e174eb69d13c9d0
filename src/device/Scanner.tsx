import {useEffect, useRef, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, type CameraRef} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';
import type {ScannerProps} from './Device';
import {SCANNED_FORMATS, seenCodes} from './seenCodes';

export function Scanner({isActive, isTorchOn, onCodes, onError}: ScannerProps): ReactElement {
  const camera = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const output = useBarcodeScannerOutput({
    barcodeFormats: SCANNED_FORMATS,
    onBarcodeScanned: barcodes => {
      const codes = seenCodes(barcodes);
      if (codes.length > 0) {
        onCodes(codes);
      }
    },
    onError,
  });

  // Android refuses the torch before the camera runs, or if there is none. The `torchMode` prop
  // would report that as a camera error, though scanning works.
  useEffect(() => {
    if (isRunning) {
      camera.current?.controller?.setTorchMode(isTorchOn ? 'on' : 'off').catch(() => undefined);
    }
  }, [isRunning, isTorchOn]);

  return (
    <Camera
      ref={camera}
      style={StyleSheet.absoluteFill}
      device="back"
      outputs={[output]}
      isActive={isActive}
      // Android's default surface ignores the parent's rounded corners and screen transitions.
      implementationMode="compatible"
      allowHapticsAndSystemSoundsPlayback
      enableNativeTapToFocusGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}
