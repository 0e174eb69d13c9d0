import {agree, type OpenLabel, type Part} from './barcodes/labelParts';
import {OUT_OF_VIEW_MS} from './barcodes/scanGate';
import type {Packs} from './identify';

const PALLET = Number.MAX_SAFE_INTEGER;

/** Orders a bottle, its case and their pallet. */
export function sizeOf({key, role, count}: Part, packs: Packs): number {
  return !key || role === 'contents' || count ? PALLET : (packs.get(key)?.units ?? 0);
}

function productOf({key = ''}: Part, packs: Packs): string {
  return packs.get(key)?.productId ?? key;
}

const lotOf = ({lot, bestBefore}: Part): Part => ({lot, bestBefore});

/** Whether `inner` is inside `outer`, or is a plainer code on the same case. */
function isCovered(inner: Part, outer: Part, packs: Packs): boolean {
  const [innerSize, outerSize] = [sizeOf(inner, packs), sizeOf(outer, packs)];
  if (innerSize === PALLET || inner.sscc) return false;
  if (innerSize !== outerSize) return innerSize < outerSize;
  const saysMore = (inner.lot && !outer.lot) || (inner.bestBefore && !outer.bestBefore);
  return !saysMore && agree(lotOf(inner), lotOf(outer));
}

/** Codes of one product that the camera sees without a break are on one thing. The largest counts. */
export class GoodsInView {
  private readonly byProduct = new Map<string, {label: OpenLabel; seenMs: number}>();

  /** A barcode that names no product may be on any of the goods, so it keeps them all in view. */
  see(parts: Part[], packs: Packs, atMs: number): void {
    for (const [product, goods] of this.byProduct) {
      if (Math.abs(atMs - goods.seenMs) >= OUT_OF_VIEW_MS) this.byProduct.delete(product);
      else if (parts.some(part => !part.key || productOf(part, packs) === product))
        goods.seenMs = atMs;
    }
  }

  covers(part: Part, packs: Packs): boolean {
    const goods = this.byProduct.get(productOf(part, packs));
    return !!goods && isCovered(part, goods.label.read, packs);
  }

  /** Returns the ids of the scans that these goods cover. */
  add(label: OpenLabel, packs: Packs, atMs: number): string[] {
    if (!label.read.key) return [];
    const product = productOf(label.read, packs);
    const before = this.byProduct.get(product)?.label;
    this.byProduct.set(product, {label, seenMs: atMs});
    return before && before.id !== label.id && isCovered(before.read, label.read, packs)
      ? [before.id]
      : [];
  }
}
