const MB = 1024 * 1024;

export const readerLimits = {
  /** How many uploads one server reads at a time. Further ones wait. */
  processes: 2,
  /** How many of one company's uploads may wait. */
  waiting: 4,
  longestJobMs: 3 * 60_000,
  /** A process is kept for the next upload, since an import follows its previews. */
  idleMs: 30_000,
  heapMegabytes: 900,
} as const;

/**
 * The memory that a job may take. A small file gets little, so a harmful one is stopped soon. The
 * most leaves room for a full heap, and for the answer beside it.
 */
export function memoryFor(fileBytes: number, knownBytes: number): number {
  return Math.min(200 * MB + 500 * fileBytes + 10 * knownBytes, 1536 * MB);
}

export function timeFor(fileBytes: number): number {
  return Math.min(60_000 + (30_000 * fileBytes) / MB, readerLimits.longestJobMs);
}
