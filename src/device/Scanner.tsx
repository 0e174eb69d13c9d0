import {useEffect, useRef, useState, type ReactElement} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {Camera, type CameraRef} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';
import type {ScannerProps} from './Device';
import {SCANNED_FORMATS, seenCodes} from './seenCodes';
import type {Size} from './sight';
import {useCameraTurn} from './useCameraTurn';

export function Scanner(props: ScannerProps): ReactElement | null {
  const hasTurn = useCameraTurn(props.isActive);
  return hasTurn ? <ScanningCamera {...props} /> : null;
}

function ScanningCamera({isActive, isTorchOn, onCodes, onError}: ScannerProps): ReactElement {
  const camera = useRef<CameraRef>(null);
  const panel = useRef<Size>(null);
  const [isRunning, setIsRunning] = useState(false);
  const output = useBarcodeScannerOutput({
    barcodeFormats: SCANNED_FORMATS,
    // iOS scales "preview" frames to a size that it doesn't tell. Android's "full" is photo size.
    outputResolution: Platform.OS === 'ios' ? 'full' : 'preview',
    onBarcodeScanned: barcodes => {
      const sensor = output.currentResolution;
      // The frame that was being read when the camera paused still arrives.
      if (!isActive || !sensor || !panel.current) return;
      const codes = seenCodes(barcodes, sensor, panel.current);
      if (codes.length > 0) onCodes(codes);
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
      // By default, Android turns the frame when the phone is tilted, though the screen stays.
      orientationSource="interface"
      resizeMode="cover"
      onLayout={({nativeEvent}) => {
        panel.current = nativeEvent.layout;
      }}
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
