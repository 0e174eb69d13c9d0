import {caseSizeOf, sumOf, type Order} from '@draybook/domain';
import {useTranslation} from 'react-i18next';
import {useTable} from '../../hooks/workspace';
import {sharedUnitOf, useProductWords} from '../shared/useProductWords';

/** What there is to carry, such as "14 cases + 6". */
export function useLoadText(): (order: Order) => string {
  const {t} = useTranslation();
  const words = useProductWords();
  const products = useTable('products');

  return ({lines}) => {
    const parts = lines.map(({productId, qty}) => {
      const product = products[productId];
      const size = product && caseSizeOf(product);
      return size ? {cases: Math.floor(qty / size), loose: qty % size} : {cases: 0, loose: qty};
    });
    const [cases, loose] = [sumOf(parts, part => part.cases), sumOf(parts, part => part.loose)];
    if (cases === 0) return words.units(loose, sharedUnitOf(lines, products));
    return [t('catalogue.cases', {count: cases}), loose].filter(Boolean).join(' + ');
  };
}
