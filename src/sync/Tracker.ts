import {pings, type Position} from '@draybook/domain';
import type {Device} from '../device/Device';
import {i18n} from '../i18n';

/** Follows the phone for as long as that is both needed and allowed. */
export class Tracker {
  isOn = false;
  /** The driver has agreed to be followed, but the phone's own location switch is off. */
  isLocationOff = false;
  private isNeeded = false;
  /** Answering the phone's question counts as returning to the app, which would ask it again. */
  private hasAsked = false;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly device: Pick<Device, 'tracking' | 'permissions'>,
    private readonly onPosition: (position: Position) => void,
  ) {}

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setNeeded(isNeeded: boolean): void {
    if (isNeeded === this.isNeeded) return;
    this.isNeeded = isNeeded;
    if (isNeeded) void this.startIfAllowed();
    else this.stop();
  }

  /**
   * Call it again whenever access may have been granted. Both platforms would track with the
   * "while in use" that a check-in asks for, but the driver hasn't agreed to that.
   */
  async startIfAllowed(): Promise<void> {
    if (!this.isNeeded) return;
    const hasAccess = (await this.device.permissions.check('backgroundLocation')) === 'granted';
    if (!hasAccess) this.stop();
    else if (this.isNeeded && !this.isOn) await this.start();
  }

  /** Has the phone ask once more to turn its location on. */
  askAgain(): Promise<void> {
    this.hasAsked = false;
    return this.startIfAllowed();
  }

  private async start(): Promise<void> {
    this.isOn = true;
    this.setLocationOff(false);
    try {
      await this.device.tracking.start({
        everyMs: pings.everyMs,
        notice: {
          title: i18n.t('deliveries.location.notice'),
          body: i18n.t('deliveries.location.noticeText'),
        },
        mayAsk: !this.hasAsked,
        onPosition: this.onPosition,
        onLocationOff: () => {
          this.isOn = false;
          this.setLocationOff(true);
        },
      });
      this.hasAsked = true;
    } catch {
      // Android starts no service for an app in the background. Returning to the app tries again.
      this.isOn = false;
    }
  }

  private stop(): void {
    if (this.isOn) void this.device.tracking.stop();
    this.isOn = false;
    this.hasAsked = false;
    this.setLocationOff(false);
  }

  private setLocationOff(isOff: boolean): void {
    this.isLocationOff = isOff;
    for (const listener of this.listeners) listener();
  }
}
