import {AppState} from 'react-native';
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
  private isStopped = false;

  constructor(
    private readonly round: () => Promise<void>,
    private readonly onOutcome: (isOnline: boolean) => void,
  ) {}

  /** Syncs on reconnecting and on returning to the app. Returns the way to stop. */
  start(network: Network): () => void {
    const stopWatching = network.watch(isConnected => {
      this.hasNetwork = isConnected;
      if (isConnected) void this.now();
      else this.onOutcome(false);
    });
    const appState = AppState.addEventListener('change', state => {
      if (state === 'active') void this.now();
    });
    return () => {
      this.isStopped = true;
      clearTimeout(this.timer);
      stopWatching();
      appState.remove();
    };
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

  private async run(): Promise<boolean> {
    if (this.isStopped) return false;
    clearTimeout(this.timer);
    const gotThrough = await this.round().then(
      () => true,
      () => false,
    );
    if (this.isStopped) return false;

    this.failures = gotThrough ? 0 : Math.min(this.failures + 1, BACKOFF_MS.length);
    this.onOutcome(gotThrough);
    this.timer = setTimeout(
      () => this.hasNetwork && this.now(),
      BACKOFF_MS[this.failures - 1] ?? POLL_MS,
    );
    return gotThrough;
  }
}
