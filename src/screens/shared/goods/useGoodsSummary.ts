import {useTranslation} from 'react-i18next';
import {useTable} from '../../../hooks/workspace';
import {useProductWords, type Goods} from '../useProductWords';

/** "4 cases + 2 kegs" and "2 lines". */
export function useGoodsSummary(lines: Goods): {title: string; detail: string} {
  const {t} = useTranslation();
  return {
    title: useProductWords().total(lines, useTable('products')),
    detail: t('counting.lines', {count: lines.length}),
  };
}
