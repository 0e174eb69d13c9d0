/** What a count is held against, for one product. */
export type ExpectedLine = {
  productId: string;
  qtyExpected: number;
  /** What came before this count, as on a partly received order. */
  qtyEarlier?: number;
};

/** What to do with a known product that has no expected line. */
export type Unlisted = 'add' | 'ask' | 'refuse';
