import {DocumentDirectoryPath, exists, mkdir, readFile, unlink} from '@dr.pogodin/react-native-fs';
import {toByteArray} from 'base64-js';
import type {Image} from 'react-native-nitro-image';
import type {Photos} from './Device';

/** Not the temp or cache folder, which the phone may empty while a photo waits for signal. */
const FOLDER = `${DocumentDirectoryPath}/photos`;
const LONGEST_SIDE_PX = 1600;
const JPEG_QUALITY = 80;

export const photos: Photos = {
  uriOf(photoId: string): string {
    return `file://${pathOf(photoId)}`;
  },

  async read(photoId: string): Promise<ArrayBuffer> {
    const bytes = toByteArray(await readFile(pathOf(photoId), 'base64'));
    return new Uint8Array(bytes).buffer;
  },

  async remove(photoId: string): Promise<void> {
    if (await exists(pathOf(photoId))) {
      await unlink(pathOf(photoId));
    }
  },
};

/** Saves a JPEG of the image that is small enough to send over a weak signal. */
export async function keepPhoto(photoId: string, image: Image): Promise<void> {
  const scale = Math.min(1, LONGEST_SIDE_PX / Math.max(image.width, image.height));
  const smaller = await image.resizeAsync(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  await mkdir(FOLDER, {NSURLIsExcludedFromBackupKey: true});
  await smaller.saveToFileAsync(pathOf(photoId), 'jpg', JPEG_QUALITY);
}

function pathOf(photoId: string): string {
  return `${FOLDER}/${photoId}.jpg`;
}
