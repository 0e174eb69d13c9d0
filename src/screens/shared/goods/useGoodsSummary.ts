import {sumOf} from '@draybook/domain';
import {useTranslation} from 'react-i18next';
import {useTable} from '../../../hooks/workspace';
import {sharedUnitOf, useProductWords} from '../useProductWords';

type Goods = readonly {productId: string; qty: number}[];

/** "96 bottles" and "2 lines". */
export function useGoodsSummary(lines: Goods): {title: string; detail: string} {
  const {t} = useTranslation();
  const unit = sharedUnitOf(lines, useTable('products'));
  const units = sumOf(lines, line => line.qty);
  return {
    title: useProductWords().units(units, unit),
    detail: t('counting.lines', {count: lines.length}),
  };
}
