import {z} from 'zod';
import {mustFind, type Books} from '../books';
import {caseSizeOf, type Product} from '../catalogue/product';
import {byProduct, qtyByProduct} from '../lists';
import type {Goods} from '../stock/moves';
import {minus, negated, packagingOf, plus, type TypeCount} from '../tally';
import {
  addedUp,
  mustBePackaging,
  mustBePackagingOrCaps,
  typeCounts,
  typeIdsOf,
  withStated,
} from './typeCounts';

/** The figures that the keeper typed. A type that is left out keeps the one that it had. */
export const statedPackaging = z.object({
  packaging: typeCounts.optional(),
  handedBack: typeCounts.optional(),
});

export type StatedPackaging = z.infer<typeof statedPackaging>;

/** The packaging that came in, and the empties and caps that went back on the truck. */
export type Exchange = Required<StatedPackaging>;

/** How a product was packed when it came. */
export type ProductPack = {productId: string} & Pick<
  Product,
  'packagingTypeId' | 'casePackagingTypeId' | 'caseSize'
>;

export type PackagingCorrection = {at: string; userId: string; reason: string; before: Exchange};

export type ReceiptPackaging = Exchange & {
  /** Products without packaging are left out. */
  packs: ProductPack[];
  packagingCorrections: PackagingCorrection[];
};

type Packed = ReceiptPackaging & {lines: Goods};

export function packsOf(products: readonly Product[]): ProductPack[] {
  return products
    .filter(product => product.packagingTypeId || product.casePackagingTypeId)
    .map(product => ({
      productId: product.id,
      packagingTypeId: product.packagingTypeId,
      casePackagingTypeId: product.casePackagingTypeId,
      caseSize: caseSizeOf(product),
    }));
}

function packsToday(goods: Goods, books: Books): ProductPack[] {
  return packsOf(goods.map(line => mustFind(books, 'products', line.productId)));
}

/** The packaging that these goods are in. Of two packs of one product, the later counts. */
export function carriedBy(goods: Goods, packs: readonly ProductPack[]): TypeCount[] {
  const units = qtyByProduct(goods);
  const lines = [...byProduct(packs).values()].map(pack => ({
    qty: units.get(pack.productId) ?? 0,
    ...pack,
  }));
  return addedUp(packagingOf(lines));
}

/** What came in with no goods in it, such as pallets. It joins the warehouse's empties. */
export function spareOf({packaging, lines, packs}: Packed): TypeCount[] {
  return addedUp([...packaging, ...negated(carriedBy(lines, packs))]);
}

/** What has to be typed to enter a receipt again: the figures that its lines don't give. */
export function statedOn({packaging, handedBack, lines, packs}: Packed): Exchange {
  const cameIn = plus({}, packaging);
  const differing = Object.keys(minus(cameIn, carriedBy(lines, packs)));
  return {packaging: differing.map(typeId => ({typeId, qty: cameIn[typeId] ?? 0})), handedBack};
}

export function typesStatedIn({packaging, handedBack}: StatedPackaging): string[] {
  return [...typeIdsOf(packaging), ...typeIdsOf(handedBack)];
}

export function withStatedPackaging(
  before: Exchange,
  stated: StatedPackaging,
  books: Books,
): Exchange {
  mustBePackaging(books, stated.packaging);
  mustBePackagingOrCaps(books, stated.handedBack);
  return {
    packaging: addedUp(withStated(before.packaging, stated.packaging)),
    handedBack: addedUp(withStated(before.handedBack, stated.handedBack)),
  };
}

/** What came in is worked out from the lines, except where the keeper says otherwise. */
export function packagingReceived(
  lines: Goods,
  stated: StatedPackaging,
  books: Books,
): ReceiptPackaging {
  const packs = packsToday(
    lines.filter(line => line.qty > 0),
    books,
  );
  const workedOut = {packaging: carriedBy(lines, packs), handedBack: []};
  return {...withStatedPackaging(workedOut, stated, books), packs, packagingCorrections: []};
}

/** The packaging follows a line that is corrected to `qty`. */
export function packagingCorrected(
  receipt: Packed,
  line: Goods[number],
  qty: number,
  books: Books,
): Pick<Packed, 'packaging' | 'packs'> {
  const isNew = line.qty === 0 && !byProduct(receipt.packs).has(line.productId);
  const packs = isNew ? [...receipt.packs, ...packsToday([line], books)] : receipt.packs;
  const [before, after] = [carriedBy([line], packs), carriedBy([{...line, qty}], packs)];
  return {packs, packaging: addedUp([...receipt.packaging, ...negated(before), ...after])};
}

/** Goods go back packed as their receipt brought them, or else as they are packed today. */
export function packagingReturned(
  lines: Goods,
  receipt: ReceiptPackaging | null,
  books: Books,
): TypeCount[] {
  return carriedBy(lines, [...packsToday(lines, books), ...(receipt?.packs ?? [])]);
}
