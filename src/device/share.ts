import {CachesDirectoryPath, writeFile} from '@dr.pogodin/react-native-fs';
import ShareSheet from 'react-native-share';
import type {Share} from './Device';

/** Phones allow 255 bytes, and a letter takes up to four. */
function fileNameOf(name: string): string {
  return name.replaceAll('/', '-').replace(/^(.{60}).+(\.\w+)$/u, '$1$2');
}

/** A file is left there for the phone to clear: the other app may read it after the sheet closes. */
export function cachePathOf(name: string): string {
  return `${CachesDirectoryPath}/${fileNameOf(name)}`;
}

export async function shareCached(name: string, mimeType: string): Promise<void> {
  await ShareSheet.open({
    url: `file://${CachesDirectoryPath}/${encodeURIComponent(fileNameOf(name))}`,
    type: mimeType,
    failOnCancel: false,
  });
}

export const share: Share = {
  async text(title: string, message: string): Promise<void> {
    await ShareSheet.open({title, subject: title, message, failOnCancel: false});
  },

  async file(name: string, mimeType: string, content: string): Promise<void> {
    await writeFile(cachePathOf(name), content, 'utf8');
    await shareCached(name, mimeType);
  },
};
