import {fork} from 'node:child_process';
import {once} from 'node:events';
import {uploadReader} from '../../folders';
import {HttpProblem} from '../../http/problems';
import {sheetTooLarge} from '../files/fileProblems';
import {readerLimits, timeFor} from './limits';
import type {Answer, Job, Page, Request, Results} from './messages';

/** A process that reads one upload at a time. Whatever a file does to it, the server goes on. */
export class ReaderProcess {
  private readonly child = fork(uploadReader.entry, {
    execArgv: [...uploadReader.flags, `--max-old-space-size=${readerLimits.heapMegabytes}`],
    env: {},
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  private readonly life = new AbortController();

  /** Resolves once the process says that it listens. */
  static async start(): Promise<ReaderProcess> {
    const reader = new ReaderProcess();
    await reader.nextMessage();
    return reader;
  }

  private constructor() {
    this.child.on('error', error => this.life.abort(error));
    // Running out of memory or time ends it with a signal. A fault of our own gives an exit code.
    this.child.on('exit', (code, signal) =>
      this.life.abort(
        signal ? sheetTooLarge() : new Error(`The upload reader exited with ${code}`),
      ),
    );
  }

  get isAlive(): boolean {
    return !this.life.signal.aborted && !this.child.killed;
  }

  async run<Wanted extends keyof Results>(
    wants: Wanted,
    job: Job,
    pages: Page[],
  ): Promise<Results[Wanted]> {
    const timer = setTimeout(() => this.stop(), timeFor(job.bytes.length));
    try {
      for (const page of pages) await this.send({page});
      const [answer] = await Promise.all([
        this.nextMessage<Answer<Results[Wanted]>>(),
        this.send({job, wants}),
      ]);
      if ('problem' in answer) throw new HttpProblem(...answer.problem);
      if ('failure' in answer) throw answer.failure;
      return answer.result;
    } finally {
      clearTimeout(timer);
    }
  }

  stop(): void {
    this.child.kill('SIGKILL');
  }

  private send(request: Request): Promise<void> {
    return new Promise((resolve, reject) => {
      this.child.send(request, error => (error ? reject(error) : resolve()));
    });
  }

  private async nextMessage<Message>(): Promise<Message> {
    const {signal} = this.life;
    const [message] = await once(this.child, 'message', {signal}).catch(() => {
      throw signal.reason;
    });
    return message;
  }
}
