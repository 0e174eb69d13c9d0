import {
  groupBy,
  partsOf,
  sumOf,
  type PricedLine,
  type Prices,
  type Product,
} from '@draybook/domain';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../i18n/FormatContext';
import {useProductWords} from './useProductWords';

type Part = {kind: 'cases' | 'broken' | 'loose'; count: number; cents: number; caseSize?: number};

function pricedPartsOf(line: PricedLine): Part[] {
  const {qty, priceCents, caseSize, casePriceCents = null} = line;
  if (!caseSize || casePriceCents === null) return [{kind: 'loose', count: qty, cents: priceCents}];
  const {cases, broken, loose} = partsOf(line);
  return [
    {kind: 'cases', count: cases, cents: casePriceCents, caseSize},
    {kind: 'broken', count: broken, cents: casePriceCents, caseSize},
    {kind: 'loose', count: loose, cents: priceCents},
  ];
}

type PriceWords = {
  /** "$10.99 a case · $0.50 each" */
  prices(prices: Prices): string;
  /** "2 cases × $10.99 + 5 bottles at $10.99 a case + 6 bottles × $0.50" */
  sum(lines: PricedLine[], product: Product | undefined): string;
  /** The sum of one line, led by its cases if they have no price of their own. */
  line(line: PricedLine, product: Product | undefined): string;
};

export function usePriceWords(): PriceWords {
  const {t} = useTranslation();
  const {money} = useFormat();
  const words = useProductWords();

  function textOf({kind, count, cents}: Part, product: Product | undefined): string {
    const price = money(cents);
    const goods =
      kind === 'cases' ? t('catalogue.cases', {count}) : words.units(count, product?.unit);
    return kind === 'broken' ? t('orders.outOfCase', {goods, price}) : `${goods} × ${price}`;
  }

  function sum(lines: PricedLine[], product: Product | undefined): string {
    const parts = lines.flatMap(pricedPartsOf).filter(part => part.count > 0);
    return [...groupBy(parts, part => `${part.kind} ${part.cents} ${part.caseSize}`).values()]
      .map(alike => ({...alike[0], count: sumOf(alike, part => part.count)}))
      .map(part => textOf(part, product))
      .join(' + ');
  }

  return {
    sum,
    prices({priceCents, casePriceCents}): string {
      const each = t('catalogue.each', {price: money(priceCents)});
      if (casePriceCents === undefined) return each;
      return `${t('catalogue.aCase', {price: money(casePriceCents)})} · ${each}`;
    },
    line(line, product): string {
      const goods = words.cases(line.qty, product, line.caseSize);
      const isInCases = goods !== words.units(line.qty, product?.unit);
      const text = sum([line], product);
      return isInCases && typeof line.casePriceCents !== 'number' ? `${goods} · ${text}` : text;
    },
  };
}
