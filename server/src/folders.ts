import {extname} from 'node:path';
import {fileURLToPath} from 'node:url';

// `src` and the built `dist` are siblings, so these paths hold for both.
const inServer = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const folders = {
  views: inServer('views'),
  styles: inServer('public'),
  fonts: inServer('fonts'),
  /** The hosted pages use the app's own font and logo. */
  appAssets: inServer('../src/assets'),
};

const extension = extname(import.meta.url);

/** The entry beside this file that reads uploads. As source, it needs the loader for TypeScript. */
export const uploadReader = {
  entry: fileURLToPath(new URL('readUploads' + extension, import.meta.url)),
  flags: extension === '.ts' ? ['--import', 'tsx'] : [],
};
