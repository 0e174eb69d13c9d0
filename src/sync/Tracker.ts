import {pings, type Position} from '@draybook/domain';
import type {Device} from '../device/Device';
import {i18n} from '../i18n';

/** Follows the phone for as long as that is both needed and allowed. */
export class Tracker {
  isOn = false;
  private isNeeded = false;

  constructor(
    private readonly device: Pick<Device, 'tracking' | 'permissions'>,
    private readonly onPosition: (position: Position) => void,
  ) {}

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

  private async start(): Promise<void> {
    this.isOn = true;
    try {
      await this.device.tracking.start({
        everyMs: pings.everyMs,
        notice: {
          title: i18n.t('deliveries.location.notice'),
          body: i18n.t('deliveries.location.noticeText'),
        },
        onPosition: this.onPosition,
      });
    } catch {
      // Android starts no service for an app in the background. Returning to the app tries again.
      this.isOn = false;
    }
  }

  private stop(): void {
    if (this.isOn) void this.device.tracking.stop();
    this.isOn = false;
  }
}
