import {useTranslation} from 'react-i18next';
import {useTable} from '../../../hooks/workspace';
import {useProductWords, type Goods} from '../useProductWords';

type GoodsSummary = {
  /** "4 cases + 2 kegs" */
  title: string;
  /** The same on a line each, for the end of a row. */
  stacked: string;
  /** "4 cases +", where there is no room for more. */
  brief: string;
  /** "2 lines" */
  detail: string;
};

export function useGoodsSummary(lines: Goods): GoodsSummary {
  const {t} = useTranslation();
  const parts = useProductWords().totalParts(lines, useTable('products'));
  const title = parts.join(' + ');
  return {
    title,
    stacked: parts.join('\n'),
    brief: parts.length > 1 ? `${parts[0]} +` : title,
    detail: t('counting.lines', {count: lines.length}),
  };
}
