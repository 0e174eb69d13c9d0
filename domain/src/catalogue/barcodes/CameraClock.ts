/** How long a camera may take to start and to focus again. */
const CAMERA_START_MS = 2_500;

/** A clock that stands still while the camera is off, so that what was in view still is afterwards. */
export class CameraClock {
  private skippedMs = 0;
  private pause: {fromMs: number; toMs: number} | null = null;

  stop(nowMs: number): void {
    this.timeAt(nowMs);
    this.pause = {fromMs: nowMs, toMs: nowMs};
  }

  start(nowMs: number): void {
    if (this.pause) this.pause.toMs = nowMs;
  }

  timeAt(nowMs: number): number {
    if (this.pause && Math.abs(nowMs - this.pause.toMs) < CAMERA_START_MS)
      this.skippedMs += nowMs - this.pause.fromMs;
    this.pause = null;
    return nowMs - this.skippedMs;
  }
}
