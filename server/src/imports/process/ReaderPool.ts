import pLimit, {type LimitFunction} from 'p-limit';
import {HttpProblem} from '../../http/problems';
import {readerLimits} from './limits';
import {ReaderProcess} from './ReaderProcess';

/** Lends out the processes that read uploads. A company gets one at a time, so it can't take all. */
export class ReaderPool {
  private readonly slots = pLimit(readerLimits.processes);
  private readonly queues = new Map<string, LimitFunction>();
  private readonly idle = new Map<ReaderProcess, ReturnType<typeof setTimeout>>();
  private isClosed = false;

  lend<Result>(orgId: string, work: (reader: ReaderProcess) => Promise<Result>): Promise<Result> {
    const enqueue = this.queues.get(orgId) ?? pLimit(1);
    this.queues.set(orgId, enqueue);
    if (enqueue.pendingCount >= readerLimits.waiting) {
      throw new HttpProblem(429, 'tooManyRequests', 'Wait until your other files have been read.');
    }
    return enqueue(() =>
      this.slots(async () => {
        const reader = this.takeIdle() ?? (await ReaderProcess.start());
        return work(reader).finally(() => this.keep(reader));
      }),
    );
  }

  close(): void {
    this.isClosed = true;
    for (const reader of this.idle.keys()) this.forget(reader).stop();
  }

  private takeIdle(): ReaderProcess | undefined {
    const reader = [...this.idle.keys()].find(each => each.isAlive);
    return reader && this.forget(reader);
  }

  private keep(reader: ReaderProcess): void {
    if (this.isClosed) return reader.stop();
    this.idle.set(
      reader,
      setTimeout(() => this.forget(reader).stop(), readerLimits.idleMs),
    );
  }

  private forget(reader: ReaderProcess): ReaderProcess {
    clearTimeout(this.idle.get(reader));
    this.idle.delete(reader);
    return reader;
  }
}
