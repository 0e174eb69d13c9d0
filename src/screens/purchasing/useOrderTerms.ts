import type {PurchaseOrderLine} from '@draybook/domain';
import {useTranslation} from 'react-i18next';
import {useTable} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {useProductWords} from '../shared/useProductWords';

/** "100 cases · $12.59 a case" */
export function useOrderTerms(): (line: PurchaseOrderLine) => string {
  const {t} = useTranslation();
  const {money} = useFormat();
  const words = useProductWords();
  const products = useTable('products');
  return ({productId, qtyOrdered, caseSize, caseCostCents, costCents}) => {
    const isAllCases = caseCostCents !== null && qtyOrdered % (caseSize ?? 1) === 0;
    const terms = [
      qtyOrdered > 0 && words.cases(qtyOrdered, products[productId], caseSize),
      caseCostCents !== null && t('buying.perCase', {price: money(caseCostCents)}),
      costCents !== null && !isAllCases && t('catalogue.each', {price: money(costCents)}),
    ];
    return terms.filter(Boolean).join(' · ');
  };
}
