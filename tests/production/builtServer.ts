import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {promisify} from 'node:util';
import {onTestFinished} from 'vitest';
import {createScratchDatabase} from '../../dev/database';

/** CI names a fresh clone that has only the server's production dependencies. */
const cwd = process.env.SERVER_FOLDER ?? 'server';

export function runNode(args, env = {}) {
  return promisify(execFile)(process.execPath, args, {cwd, env});
}

/** The settings of a new installation, with an empty database. */
export async function newInstallation() {
  const database = await createScratchDatabase('production');
  onTestFinished(database.drop);
  return {
    DATABASE_URL: database.url,
    SECRET: crypto.randomUUID(),
    PUBLIC_URL: 'https://draybook.example.com',
    PORT: '0',
  };
}

export async function startBuiltServer(env) {
  const child = spawn(process.execPath, ['dist/main.js'], {cwd, env});
  const exited = once(child, 'close');
  onTestFinished(() => void child.kill());
  let log = '';

  const url = await new Promise((resolve, reject) => {
    child.stderr.on('data', text => (log += text));
    child.stdout.on('data', text => {
      log += text;
      const listening = /listening at (http:[^"]+)/.exec(log);
      if (listening) resolve(listening[1]);
    });
    exited.then(() => reject(new Error(log)));
  });

  async function stop() {
    child.kill('SIGTERM');
    const [exitCode] = await exited;
    return {exitCode, log};
  }
  return {url, stop};
}
