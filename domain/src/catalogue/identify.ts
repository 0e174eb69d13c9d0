import type {Part} from './barcodes/labelParts';
import {barcodeKey} from './barcodes/readBarcode';
import type {BadPart} from './barcodes/readPart';
import {barcodesOf, type Product} from './product';

/** What one barcode stands for. */
export type Pack = {productId: string; units: number};

export type Packs = ReadonlyMap<string, Pack>;

/** What a label says beside its product. */
export type Markings = {
  /** How many packs it stands for: more than 1 on a pallet, and null until a pallet's count is read. */
  packs: number | null;
  lot: string;
  bestBefore: string | null;
};

type Sighting = {
  /** Stays the same while more of one label is read. */
  id: string;
  /** Earlier scans to take back: this label with less of it read, or a case on this pallet. */
  replaces: string[];
  /** The pallet's own number. */
  sscc: string | null;
};

export type KnownScan = {kind: 'known'; key: string} & Pack & Markings & Sighting;
export type UnknownScan = {kind: 'unknown'; key: string} & Markings & Sighting;
export type UnreadableScan = Sighting & {
  kind: 'unreadable';
  error: BadPart['error'] | 'no-product' | 'same-label' | 'two-labels';
};
export type Scan = KnownScan | UnknownScan | UnreadableScan;

export function indexBarcodes(products: readonly Product[]): Map<string, Pack> {
  const packs = new Map<string, Pack>();
  for (const product of products) {
    for (const {barcode, units} of barcodesOf(product)) {
      packs.set(barcodeKey(barcode), {productId: product.id, units});
    }
  }
  return packs;
}

export function unreadable(id: string, error: UnreadableScan['error']): UnreadableScan {
  return {kind: 'unreadable', error, id, replaces: [], sscc: null};
}

/** Finds the product of what has been read of a label. */
export function identify(id: string, label: Part, packs: Packs): Scan {
  const {key, role, count, lot = '', bestBefore = null, sscc = null} = label;
  if (!key) return {...unreadable(id, 'no-product'), sscc};
  const read = {
    id,
    replaces: [],
    key,
    lot,
    bestBefore,
    sscc,
    packs: count ?? (role === 'contents' ? null : 1),
  };
  const pack = packs.get(key);
  return pack ? {kind: 'known', ...pack, ...read} : {kind: 'unknown', ...read};
}

/** Whether this is a sound part of a label, whose other barcodes are still to come. */
export function awaitsMore(scan: Scan): boolean {
  return scan.kind === 'unreadable' && (scan.error === 'no-product' || scan.error === 'same-label');
}

/** Gives a label its count by hand. Where a separator was dropped, the count ends the lot. */
export function withCases<Read extends Markings>(scan: Read, cases: number): Read {
  return {...scan, packs: cases, lot: scan.lot.replace(new RegExp(`(.)370*${cases}$`), '$1')};
}

/** The units that one scan adds. */
export function qtyOfScan(scan: Pack & Markings): number {
  return scan.units * (scan.packs ?? 0);
}
