import type {Network} from '../device/Device';

const BACKOFF_MS = [5_000, 30_000, 300_000];
const POLL_MS = 30_000;

/** Decides when to sync. Only one round runs at a time. */
export class SyncLoop {
  private running: Promise<boolean> | null = null;
  private next: Promise<boolean> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;
  private hasNetwork = false;
  private isPolling = false;
  private isClosed = false;

  constructor(
    private readonly round: () => Promise<void>,
    private readonly onOutcome: (isOnline: boolean) => void,
  ) {}

  /** Syncs by itself, on a timer and on reconnecting. Returns the way to stop that. */
  start(network: Network): () => void {
    this.isPolling = true;
    const stopWatching = network.watch(isConnected => {
      this.hasNetwork = isConnected;
      if (isConnected) void this.now();
      else this.onOutcome(false);
    });
    return () => {
      this.isPolling = false;
      clearTimeout(this.timer);
      stopWatching();
    };
  }

  /** No round starts after this, not even one that is asked for. */
  close(): void {
    this.isClosed = true;
  }

  /** A whole round that starts after this call, without the backoff. True if it got through. */
  now(): Promise<boolean> {
    if (!this.running) {
      this.running = this.run().finally(() => (this.running = null));
      return this.running;
    }
    this.next ??= this.running.then(() => {
      this.next = null;
      return this.now();
    });
    return this.next;
  }

  /** There is something new to send. It waits for a backoff that is running. */
  soon(): void {
    if (this.hasNetwork && this.failures === 0) void this.now();
  }

  /** The running round has got something through, so a failure after this starts the backoff anew. */
  noteProgress(): void {
    this.failures = 0;
  }

  private async run(): Promise<boolean> {
    if (this.isClosed) return false;
    clearTimeout(this.timer);
    const gotThrough = await this.round().then(
      () => true,
      () => false,
    );
    if (this.isClosed) return false;

    this.failures = gotThrough ? 0 : Math.min(this.failures + 1, BACKOFF_MS.length);
    this.onOutcome(gotThrough);
    if (this.isPolling) {
      const waitMs = BACKOFF_MS[this.failures - 1] ?? POLL_MS;
      this.timer = setTimeout(() => this.hasNetwork && this.now(), waitMs);
    }
    return gotThrough;
  }
}
