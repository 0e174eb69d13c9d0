/** Long enough to ride out a few blurred frames, and shorter than picking up the next case. */
export const OUT_OF_VIEW_MS = 1_200;

/** Told of each code in each frame. True when this sighting is a new scan. */
export type ScanGate = (code: string, nowMs: number) => boolean;

/** A camera reports a code many times a second. It counts again only after leaving the view. */
export function createScanGate(): ScanGate {
  const inView = new Map<string, number>();
  return (code, nowMs) => {
    for (const [seen, lastSeenMs] of inView) {
      if (Math.abs(nowMs - lastSeenMs) >= OUT_OF_VIEW_MS) inView.delete(seen);
    }
    const isNew = !inView.has(code);
    inView.set(code, nowMs);
    return isNew;
  };
}
