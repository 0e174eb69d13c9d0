import type {AppError} from '@draybook/domain';
import type {AxiosInstance} from 'axios';
import {problemOf, type Problem} from './problems';

const MOST_ERRORS = 20;
const MOST_FRAMES = 30;
const FRAME_LENGTH = 300;

/** Only the kind of error and the places in the code. Its message may quote the user's data. */
export function appErrorOf(during: AppError['during'], error: unknown): AppError {
  if (!(error instanceof Error)) return {during, name: typeof error, frames: []};
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => /^\s+at /.test(line))
    .map(line => line.trim().slice(-FRAME_LENGTH));
  return {during, name: error.name, frames: frames.slice(0, MOST_FRAMES)};
}

/** Sends the app's unexpected errors to its own server's log, each once while the app runs. */
export class ErrorLog {
  private readonly seen = new Set<string>();
  private readonly waiting: AppError[] = [];

  constructor(private readonly http: AxiosInstance) {}

  report(during: AppError['during'], error: unknown): void {
    const appError = appErrorOf(during, error);
    const key = [during, appError.name, appError.frames[0]].join();
    if (this.seen.has(key) || this.seen.size >= MOST_ERRORS) return;
    this.seen.add(key);
    this.waiting.push(appError);
    this.sendWaiting();
  }

  /** The problem to show for an error. One that is a bug is also reported. */
  problemOf(during: AppError['during'], error: unknown): Problem {
    const problem = problemOf(error);
    if (problem.code === 'unexpected') this.report(during, error);
    return problem;
  }

  /** What doesn't get through waits for the next call. */
  sendWaiting(): void {
    for (const appError of this.waiting.splice(0))
      this.http.post('/app-errors', appError).catch(() => this.waiting.push(appError));
  }
}
