import {readFileSync} from 'node:fs';
import {build} from 'esbuild';

const {dependencies} = JSON.parse(readFileSync('package.json', 'utf8'));

// The domain is TypeScript source, so it goes into the bundle. Other packages load from node_modules.
await build({
  entryPoints: ['src/main.ts', 'src/resetLink.ts', 'src/readUploads.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The domain would otherwise get the app's, which needs packages that a server doesn't install.
  tsconfig: 'tsconfig.json',
  external: Object.keys(dependencies).filter(name => name !== '@draybook/domain'),
});
