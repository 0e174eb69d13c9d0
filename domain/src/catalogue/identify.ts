import type {BarcodeError, Label} from './barcodes/label';
import {barcodeKey, keyOfReading, readBarcode} from './barcodes/readBarcode';
import type {Symbology} from './barcodes/symbology';
import {barcodesOf, type Product} from './product';

/** What one barcode stands for. */
export type Pack = {productId: string; units: number};

/** What a label says beside its product. */
export type Markings = {
  /** How many packs the label stands for: more than 1 on a pallet. */
  packs: number;
  lot: string;
  bestBefore: string | null;
};

export type KnownScan = {kind: 'known'; key: string} & Pack & Markings;
export type UnknownScan = {kind: 'unknown'; key: string} & Markings;
export type UnreadableScan = {kind: 'unreadable'; error: BarcodeError | 'no-product'};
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

/** Reads a code and finds its product. */
export function identify(
  text: string,
  symbology: Symbology,
  packs: ReadonlyMap<string, Pack>,
): Scan {
  const reading = readBarcode(text, symbology);
  if ('error' in reading) return {kind: 'unreadable', error: reading.error};
  const key = keyOfReading(reading);
  if (!key) return {kind: 'unreadable', error: 'no-product'};

  const label: Label = 'plain' in reading ? {} : reading;
  const markings = {
    packs: label.count ?? 1,
    lot: label.lot ?? '',
    bestBefore: label.bestBefore ?? label.expiry ?? null,
  };
  const pack = packs.get(key);
  return pack ? {kind: 'known', key, ...pack, ...markings} : {kind: 'unknown', key, ...markings};
}

/** The units that one scan adds. */
export function qtyOfScan(scan: KnownScan): number {
  return scan.units * scan.packs;
}
