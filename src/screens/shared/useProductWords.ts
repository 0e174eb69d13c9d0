import {
  caseSizeOf,
  groupBy,
  knownUnits,
  partsOf,
  sumOf,
  type KnownUnit,
  type Product,
} from '@draybook/domain';
import {useTranslation} from 'react-i18next';
import type {IconName} from '../../components';

const icons: Record<KnownUnit, IconName> = {
  bottle: 'bottle-wine',
  can: 'cup',
  keg: 'keg',
  carton: 'package-variant-closed',
  pack: 'package-variant',
  unit: 'cube-outline',
};

function knownUnitOf(unit: string | undefined): KnownUnit | undefined {
  return knownUnits.find(known => known === unit);
}

export function iconOf(product: Product | undefined): IconName {
  return icons[knownUnitOf(product?.unit) ?? 'unit'];
}

/** The unit that all these lines share, so that their total can be "bottles". */
export function sharedUnitOf(
  lines: readonly {productId: string}[],
  products: Record<string, Product>,
): string | undefined {
  const units = new Set(lines.map(line => products[line.productId]?.unit));
  return units.size === 1 ? [...units][0] : undefined;
}

export type Goods = readonly {productId: string; qty: number; caseSize?: number | null}[];

function partsOfEach(
  lines: Goods,
  products: Record<string, Product>,
): {unit: KnownUnit; cases: number; loose: number}[] {
  return lines.map(({productId, qty, caseSize}) => {
    const product = products[productId];
    const unit = knownUnitOf(product?.unit) ?? 'unit';
    return {unit, ...partsOf({qty, caseSize: caseSize ?? (product && caseSizeOf(product))})};
  });
}

/** How many cases the goods make, unless some are loose. */
export function wholeCasesOf(lines: Goods, products: Record<string, Product>): number | undefined {
  const parts = partsOfEach(lines, products);
  return parts.some(part => part.loose > 0) ? undefined : sumOf(parts, part => part.cases);
}

export type ProductWords = {
  unit(unit: string): string;
  /** "24 bottles" */
  units(count: number, unit: string | undefined): string;
  /** "3 cases + 18", at today's case size unless a line gives its own. */
  cases(qty: number, product: Product | undefined, caseSize?: number | null): string;
  /** "80 cases + 6 bottles + 2 kegs" */
  total(lines: Goods, products: Record<string, Product>): string;
  /** The same, as a list. */
  totalParts(lines: Goods, products: Record<string, Product>): string[];
  /** "Bottle · case of 24" */
  packing(product: Product): string;
};

export function useProductWords(): ProductWords {
  const {t} = useTranslation();
  const words: ProductWords = {
    unit(unit) {
      const known = knownUnitOf(unit);
      return known ? t(`catalogue.unitNames.${known}`) : unit;
    },
    units: (count, unit) => t(`catalogue.units.${knownUnitOf(unit) ?? 'unit'}`, {count}),
    cases(qty, product, caseSize) {
      const size = caseSize ?? (product && caseSizeOf(product));
      if (!size || qty < size) return words.units(qty, product?.unit);
      const cases = t('catalogue.cases', {count: Math.floor(qty / size)});
      return qty % size === 0 ? cases : `${cases} + ${qty % size}`;
    },
    total: (lines, products) => words.totalParts(lines, products).join(' + '),
    totalParts(lines, products) {
      const parts = partsOfEach(lines, products);
      const cases = sumOf(parts, part => part.cases);
      const loose = parts.filter(part => part.loose > 0);
      const texts = [...groupBy(loose, part => part.unit)].map(([unit, alike]) =>
        words.units(
          sumOf(alike, part => part.loose),
          unit,
        ),
      );
      if (cases > 0) texts.unshift(t('catalogue.cases', {count: cases}));
      return texts.length > 0 ? texts : [words.units(0, undefined)];
    },
    packing(product) {
      const size = caseSizeOf(product);
      return size
        ? `${words.unit(product.unit)} · ${t('catalogue.caseOf', {size})}`
        : words.unit(product.unit);
    },
  };
  return words;
}
