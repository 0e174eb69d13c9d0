import {useImperativeHandle, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, CommonResolutions, usePhotoOutput} from 'react-native-vision-camera';
import type {PhotoCameraProps} from './Device';
import {keepPhoto} from './photos';
import {useCameraTurn} from './useCameraTurn';

export function PhotoCamera(props: PhotoCameraProps): ReactElement | null {
  const hasTurn = useCameraTurn(true);
  return hasTurn ? <StillCamera {...props} /> : null;
}

function StillCamera({ref}: PhotoCameraProps): ReactElement {
  // The resolution is only a wish, so `keepPhoto` scales down whatever the camera gives.
  const output = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(ref, () => ({
    async take(photoId: string): Promise<void> {
      const photo = await output.capturePhoto({}, {});
      try {
        await keepPhoto(photoId, await photo.toImageAsync());
      } finally {
        photo.dispose();
      }
    },
  }));

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="back"
      outputs={[output]}
      isActive
      implementationMode="compatible"
      enableNativeTapToFocusGesture
    />
  );
}
