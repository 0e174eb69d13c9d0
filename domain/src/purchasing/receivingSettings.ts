/** A company has one row of these, or none until a manager changes them. */
export type ReceivingSettings = {
  id: string;
  /** Goods that arrive with fewer days left are warned of. */
  shelfLifeDays: number;
};

export const defaultReceivingSettings: ReceivingSettings = {
  id: '00000000-0000-0000-0000-000000000000',
  shelfLifeDays: 30,
};

export type Freshness = 'fresh' | 'shortDated' | 'expired';

export function freshnessOf(daysLeft: number, {shelfLifeDays}: ReceivingSettings): Freshness {
  if (daysLeft < 0) return 'expired';
  return daysLeft < shelfLifeDays ? 'shortDated' : 'fresh';
}
