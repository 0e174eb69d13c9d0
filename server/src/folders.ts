import {fileURLToPath} from 'node:url';

// `src` and the built `dist` are siblings, so these paths hold for both.
const inServer = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const folders = {
  views: inServer('views'),
  styles: inServer('public'),
  /** The hosted pages use the app's own font and logo. */
  appAssets: inServer('../src/assets'),
};
