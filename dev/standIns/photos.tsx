import {toByteArray} from 'base64-js';
import {useImperativeHandle, type ReactElement} from 'react';
import {Image, StyleSheet} from 'react-native';
import type {PhotoCameraProps, Photos} from '../../src/device/Device';
import {samplePhotoBase64} from './samplePhoto';
import type {StandIn} from './StandIn';

export type PhotoControls = {takenIds: string[]; removedIds: string[]};

const uri = `data:image/jpeg;base64,${samplePhotoBase64}`;

/** Every photo is the same picture, so one taken before a restart can still be read after it. */
export function createPhotos(): StandIn<'PhotoCamera' | 'photos', PhotoControls> {
  const takenIds: string[] = [];
  const removedIds: string[] = [];

  function PhotoCamera({ref}: PhotoCameraProps): ReactElement {
    useImperativeHandle(ref, () => ({
      async take(photoId) {
        takenIds.push(photoId);
      },
    }));
    return <Image source={{uri}} style={StyleSheet.absoluteFill} />;
  }

  const photos: Photos = {
    uriOf: () => uri,
    read: async () => Uint8Array.from(toByteArray(samplePhotoBase64)).buffer,
    async remove(photoId) {
      removedIds.push(photoId);
    },
  };
  return {parts: {PhotoCamera, photos}, controls: {takenIds, removedIds}};
}
