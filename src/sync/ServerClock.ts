import {z} from 'zod';
import type {Disk} from '../storage/Disk';
import {readChecked} from '../storage/readChecked';

const CLOCK_KEY = 'clock';

/** Clocks drift by less than this, so it is no reason to change a date. */
const DRIFT_MS = 2_000;

/** How far the server's clock was ahead of the phone's at the last sync, and when that was by it. */
const settingShape = z.object({aheadMs: z.number(), syncedAtMs: z.number()});

type Setting = z.infer<typeof settingShape>;

/** The time that the server named, and the phone's own before and after the call. */
export type Reading = {now: string; askedAtMs: number; answeredAtMs: number};

function clamp(value: number, least: number, most: number): number {
  return Math.min(Math.max(value, least), most);
}

/** The time between two syncs, at whose end the clock was `errorMs` behind. */
type Lapse = {errorMs: number; fromMs: number | undefined; toMs: number; setBackAtMs: number};

/** Nobody knows when the phone's clock was changed, so a time stands unless it must be wrong. */
function corrected(ms: number, {errorMs, fromMs, toMs, setBackAtMs}: Lapse): number {
  if (fromMs === undefined) return Math.min(ms + errorMs, toMs);
  const followsSetBack = errorMs > 0 && ms > setBackAtMs;
  const followsLeap = -errorMs > toMs - fromMs && ms > toMs;
  return followsSetBack || followsLeap ? clamp(ms + errorMs, fromMs, toMs) : Math.min(ms, toMs);
}

/**
 * The time by which work is dated. Counts depend on the order of events across phones, so this is
 * the server's time, carried on by the phone's clock between syncs. It never runs backwards.
 */
export class ServerClock {
  private aheadMs: number;
  /** The last time given before the phone's clock was set back. Those given since are too early. */
  private setBackAtMs = Infinity;

  private constructor(
    private readonly disk: Disk,
    private setting: Setting | undefined,
    private latestMs: number,
  ) {
    this.aheadMs = setting?.aheadMs ?? 0;
  }

  /** `given` are the times of the work that waits. A damaged setting is made anew by the next sync. */
  static async open(disk: Disk, given: string[]): Promise<ServerClock> {
    const setting = await readChecked(
      disk,
      CLOCK_KEY,
      ([stored]) => settingShape.parse(stored),
      () => {},
    );
    const latestMs = setting ? Math.max(setting.syncedAtMs, ...given.map(Date.parse)) : 0;
    return new ServerClock(disk, setting, latestMs);
  }

  now(): Date {
    const phoneMs = Date.now();
    if (this.setting && phoneMs + this.aheadMs < this.latestMs) {
      this.setBackAtMs = Math.min(this.setBackAtMs, this.latestMs);
      this.aheadMs = this.latestMs + 1 - phoneMs;
    }
    this.latestMs = phoneMs + this.aheadMs;
    return new Date(this.latestMs);
  }

  /** Sets the clock. Returns what puts right the times that it gave since it was last set. */
  async set({now, askedAtMs, answeredAtMs}: Reading): Promise<(at: string) => string> {
    const shownMs = this.now().getTime();
    const syncedAtMs = Date.parse(now);
    // The server answered at some moment of the call, so a slow line alone changes nothing.
    const aheadMs = clamp(this.aheadMs, syncedAtMs - answeredAtMs, syncedAtMs - askedAtMs);
    const errorMs = aheadMs - this.aheadMs;
    const lapse = {
      errorMs,
      fromMs: this.setting?.syncedAtMs,
      toMs: shownMs + errorMs,
      setBackAtMs: this.setBackAtMs,
    };

    this.setting = {aheadMs, syncedAtMs};
    this.aheadMs = aheadMs;
    this.latestMs = lapse.toMs;
    this.setBackAtMs = Infinity;
    // A full disk must not keep work from being sent. Saving the copy reports it.
    await Promise.allSettled([this.disk.write({[CLOCK_KEY]: [this.setting]})]);
    return at =>
      Math.abs(errorMs) < DRIFT_MS ? at : new Date(corrected(Date.parse(at), lapse)).toISOString();
  }
}
