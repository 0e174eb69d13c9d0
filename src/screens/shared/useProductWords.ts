import {caseSizeOf, knownUnits, type KnownUnit, type Product} from '@draybook/domain';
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

export type ProductWords = {
  unit(unit: string): string;
  /** "24 bottles" */
  units(count: number, unit: string | undefined): string;
  /** "3 cases + 18" */
  cases(qty: number, product: Product): string;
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
    cases(qty, product) {
      const size = caseSizeOf(product);
      if (!size || qty < size) return words.units(qty, product.unit);
      const cases = t('catalogue.cases', {count: Math.floor(qty / size)});
      return qty % size === 0 ? cases : `${cases} + ${qty % size}`;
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
