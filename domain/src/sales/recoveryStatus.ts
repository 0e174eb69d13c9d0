export const recoveryStatuses = ['recorded', 'confirmed', 'rejected', 'voided'] as const;
export type RecoveryStatus = (typeof recoveryStatuses)[number];

/** Empties count as collected from the moment they are recorded, until a rejection or a void. */
export function isCollected(status: RecoveryStatus): boolean {
  return status === 'recorded' || status === 'confirmed';
}
