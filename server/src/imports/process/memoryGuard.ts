import {Worker} from 'node:worker_threads';

const WATCH = `
const {workerData: ceiling} = require('node:worker_threads');
setInterval(() => {
  if (process.memoryUsage.rss() > ceiling[0]) process.kill(process.pid, 'SIGKILL');
}, 20);
`;

/**
 * Ends this process once it has grown by more than was last allowed. A thread watches, because the
 * main one is busy while it reads. Node's own limit wouldn't count what is unzipped into buffers.
 */
export function guardMemory(): {allow(bytes: number): void} {
  const ceiling = new Float64Array(new SharedArrayBuffer(8)).fill(Infinity);
  new Worker(WATCH, {eval: true, execArgv: [], workerData: ceiling}).unref();
  return {allow: bytes => void ceiling.fill(process.memoryUsage.rss() + bytes)};
}
