import type {KnownStray} from '../../../features/countScans';

/** What a count is held against, for one product. */
export type ExpectedLine = {
  productId: string;
  /** Below 0 where more has left than the books held. Screens show that as 0. */
  qtyExpected: number;
  /** What came before this count, as on a partly received order. */
  qtyEarlier?: number;
  note?: string;
};

/** What to do with a known product that has no expected line. */
export type Unlisted = 'add' | 'ask' | 'refuse';

/** What the count of a supplier's truck has over the others. */
export type Dock = {
  /** The product on a pallet that an earlier receipt took in. */
  postedOn(sscc: string): string | undefined;
  dateWarningOf(bestBefore: string | null): string | null;
  /** Another of the supplier's orders that awaits this product. */
  otherOrderOf(
    productId: string,
  ): {name: string; countThere(stray: KnownStray): unknown} | undefined;
  /** Refuses the waiting scans of a code. */
  turnAway(key: string): void;
};
