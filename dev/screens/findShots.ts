import {readdirSync} from 'node:fs';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import type {Shot} from './Shot';

export type Area = {name: string; shots: Shot[]};

const folder = path.resolve('dev/screens/shots');

/** The shots whose `area/name` starts with one of the prefixes, or all when there is no prefix. */
export async function findShots(prefixes: string[]): Promise<Area[]> {
  const isWanted = (id: string): boolean =>
    prefixes.length === 0 || prefixes.some(prefix => id.startsWith(prefix));
  const names = readdirSync(folder)
    .filter(file => file.endsWith('.ts'))
    .map(file => path.basename(file, '.ts'));

  const areas: Area[] = [];
  for (const name of names) {
    if (!isWanted(name) && !prefixes.some(prefix => prefix.startsWith(`${name}/`))) continue;
    const file: {shots: Shot[]} = await import(pathToFileURL(path.join(folder, `${name}.ts`)).href);
    const shots = file.shots.filter(shot => isWanted(`${name}/${shot.name}`));
    if (shots.length > 0) areas.push({name, shots});
  }
  if (areas.length === 0) {
    throw new Error(`No shot matches "${prefixes.join(' ')}". The areas are: ${names.join(', ')}.`);
  }
  return areas;
}
