// Builds the JavaScript of both release apps as Gradle and Xcode would, without either SDK.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';

const HERMESC_FOLDERS: Record<string, string> = {
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
  'linux-x64': 'linux64-bin',
  'win32-x64': 'win64-bin',
};

function bundle(platform: string): string {
  const folder = path.join('dist', platform);
  const file = path.join(folder, 'index.bundle');
  rmSync(folder, {recursive: true, force: true});
  mkdirSync(folder, {recursive: true});
  run(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${file}`,
    `--sourcemap-output=${file}.map`,
    `--assets-dest=${folder}`,
  ]);
  return file;
}

function refuseDevFiles(file: string): void {
  const {sources} = JSON.parse(readFileSync(`${file}.map`, 'utf8')) as {sources: string[]};
  const strays = sources
    .map(source => path.relative('.', source))
    .filter(source => /^(dev|tests)[\\/]/.test(source));
  if (strays.length > 0) {
    fail(`${file} holds files that must not ship:\n  ${strays.join('\n  ')}`);
  }
}

function compile(file: string): void {
  const host = `${process.platform}-${process.arch}`;
  const folder = HERMESC_FOLDERS[host];
  if (!folder) {
    console.warn(`${file} was not compiled: React Native has no hermesc for ${host}.`);
    return;
  }
  const hermesc = path.resolve('node_modules/hermes-compiler/hermesc', folder, 'hermesc');
  const bytecode = `${file}.hbc`;
  run(hermesc, ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecode, file]);
  console.log(`${bytecode}: ${(statSync(bytecode).size / 1e6).toFixed(1)} MB`);
}

function run(command: string, args: string[]): void {
  try {
    execFileSync(command, args, {stdio: ['ignore', 'ignore', 'inherit']});
  } catch (error) {
    fail(String(error));
  }
}

function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

for (const platform of ['android', 'ios']) {
  const file = bundle(platform);
  refuseDevFiles(file);
  compile(file);
}
