import {CachesDirectoryPath, writeFile} from '@dr.pogodin/react-native-fs';
import ShareSheet from 'react-native-share';
import type {Share} from './Device';

export const share: Share = {
  async text(title: string, message: string): Promise<void> {
    await ShareSheet.open({title, subject: title, message, failOnCancel: false});
  },

  async file(name: string, mimeType: string, content: string): Promise<void> {
    // The file is left for the phone to clear: the other app may read it after the sheet closes.
    const fileName = name.replaceAll('/', '-');
    await writeFile(`${CachesDirectoryPath}/${fileName}`, content, 'utf8');
    await ShareSheet.open({
      url: `file://${CachesDirectoryPath}/${encodeURIComponent(fileName)}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
};
