import {accessSync, constants, statSync} from 'node:fs';
import path from 'node:path';

const programNames = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser for tests and screenshots: the `CHROMIUM` setting, or else the one on `PATH`. */
export function findChromium(): string {
  const setting = process.env.CHROMIUM;
  const candidates = setting ? [setting, ...onPath(setting)] : programNames.flatMap(onPath);
  const program = candidates.find(isProgram);
  if (program) return program;

  const tried = setting ? `CHROMIUM=${setting}` : `${programNames.join(', ')} on PATH`;
  throw new Error(
    `Chromium was not found. Tried ${tried}.\n` +
      'Install Chromium, or set CHROMIUM to the full path of a Chromium or Chrome program.',
  );
}

function onPath(name: string): string[] {
  const folders = process.env.PATH?.split(path.delimiter) ?? [];
  return folders.map(folder => path.join(folder, name));
}

function isProgram(file: string): boolean {
  try {
    accessSync(file, constants.X_OK);
    return statSync(file).isFile();
  } catch {
    return false;
  }
}
