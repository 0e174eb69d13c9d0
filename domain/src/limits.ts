/** The most that one record may hold. Each is far above what a distributor needs. */
export const limits = {
  lines: 2_000,
  qty: 1_000_000,
  cents: 100_000_000_000,
  nameLength: 200,
  noteLength: 2_000,
  lotsPerLine: 100,
  caseBarcodes: 20,
  photoBytes: 5 * 1024 * 1024,
} as const;

/** How long a phone keeps a finished document. Older ones come from the server. */
export const RECENT_DAYS = 14;
