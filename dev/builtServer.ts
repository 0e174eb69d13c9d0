import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {promisify} from 'node:util';

/** CI names a fresh clone that has only the server's production dependencies. */
const cwd = process.env.SERVER_FOLDER ?? 'server';

const LOG_KEPT = 100_000;

export type BuiltServer = {
  url: string;
  pid: number | undefined;
  stop(signal?: NodeJS.Signals): Promise<{exitCode: number | null; log: string}>;
};

export function runInServerFolder(
  args: string[],
  env: NodeJS.ProcessEnv = {},
): Promise<{stdout: string}> {
  return promisify(execFile)(process.execPath, args, {cwd, env});
}

/** Starts the server as it ships, as a process of its own. Build it first. */
export async function startBuiltServer(env: NodeJS.ProcessEnv): Promise<BuiltServer> {
  const child = spawn(process.execPath, ['dist/main.js'], {cwd, env});
  const exited = once(child, 'close');
  let log = '';

  const url = await new Promise<string>((resolve, reject) => {
    function read(text: Buffer): void {
      if (log.length > LOG_KEPT) return;
      log += text;
      const address = /listening at (http:[^"]+)/.exec(log)?.[1];
      if (address) resolve(address);
    }
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    void exited.then(() => reject(new Error(log)));
  });

  return {
    url,
    pid: child.pid,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exited;
      return {exitCode, log};
    },
  };
}
