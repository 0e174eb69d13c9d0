import {groupBy, sumOf, type LineCredit} from '@draybook/domain';
import {useFormat} from '../../../i18n/FormatContext';

/** "1 × $2.50 + 100 × $2.00" */
export function useCreditsText(): (credits: LineCredit[]) => string {
  const {money, number} = useFormat();
  return credits =>
    [...groupBy(credits, credit => money(credit.priceCents))]
      .map(([price, parts]) => `${number(sumOf(parts, part => part.qty))} × ${price}`)
      .join(' + ');
}
