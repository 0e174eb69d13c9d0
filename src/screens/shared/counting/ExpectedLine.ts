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
