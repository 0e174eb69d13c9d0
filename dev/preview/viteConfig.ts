import path from 'node:path';
import type {InlineConfig} from 'vite';

// Libraries ship their browser code in `.web.*` files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// Libraries for React Native leave JSX in their `.js` files.
const moduleTypes = {'.js': 'jsx'} as const;

export type Mode = 'development' | 'production';

/** `workFolder` takes what Vite writes. Previews that run at once must each have their own. */
export function viteConfig(serverUrl: string, workFolder: string, mode: Mode): InlineConfig {
  const root = path.resolve('dev/preview');
  return {
    root,
    configFile: false,
    appType: 'mpa',
    logLevel: 'warn',
    clearScreen: false,
    cacheDir: workFolder,
    define: {
      global: 'globalThis',
      __DEV__: JSON.stringify(mode === 'development'),
      'process.env.NODE_ENV': JSON.stringify(mode),
      DEV_SERVER_URL: JSON.stringify(serverUrl),
    },
    resolve: {alias: {'react-native': 'react-native-web'}, extensions},
    oxc: {jsx: {runtime: 'automatic'}},
    optimizeDeps: {rolldownOptions: {moduleTypes, resolve: {extensions}}},
    build: {
      outDir: workFolder,
      emptyOutDir: false,
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        input: ['phone.html', 'signed-in.html'].map(page => path.join(root, page)),
        moduleTypes,
        checks: {moduleLevelDirective: false, bundlerTimings: false},
      },
    },
  };
}
