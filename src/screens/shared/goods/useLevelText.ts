import {forSaleIn, type Level, type Product} from '@draybook/domain';
import {useTranslation} from 'react-i18next';
import {useProductWords} from '../useProductWords';

export type Held = Pick<Level, 'qty' | 'reserved' | 'damaged'>;

/** "4 cases + 4", and below it whatever is reserved, damaged or on the way. */
export function useLevelText(): (level: Held, product: Product, qtyComing?: number) => string {
  const {t} = useTranslation();
  const words = useProductWords();
  return (level, product, qtyComing = 0) => {
    const {qty, reserved, damaged} = level;
    const others = [
      reserved > 0 && t('stock.reserved', {reserved, forSale: forSaleIn(level)}),
      damaged > 0 && t('stock.damage.count', {count: damaged}),
      qtyComing > 0 && t('transfers.coming', {count: qtyComing}),
    ];
    return [words.cases(qty, product), ...others].filter(Boolean).join('\n');
  };
}
