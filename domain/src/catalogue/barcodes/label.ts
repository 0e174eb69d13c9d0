/** What a GS1 label says. GTINs have 14 digits, and dates are `YYYY-MM-DD`. */
export type Label = {
  gtin?: string;
  /** The number of the pallet itself. */
  sscc?: string;
  /** How many of the item the pallet or carton holds. */
  count?: number;
  /** It names a pallet's contents (02), and leaves their count to another barcode. */
  lacksCount?: true;
  lot?: string;
  bestBefore?: string;
  expiry?: string;
};

export type BarcodeError =
  'empty' | 'check-digit' | 'truncated' | 'date' | 'unknown-ai' | 'malformed';

export type BadLabel = {error: BarcodeError};

/** `plain` is an in-house code, which means nothing but itself. */
export type Reading = Label | {plain: string} | BadLabel;
