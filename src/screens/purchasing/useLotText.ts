import type {Lot} from '@draybook/domain';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../i18n/FormatContext';

/** "lot L2641, best before 30 Sep 2027" */
export function useLotText(): (lot: Lot) => string {
  const {t} = useTranslation();
  const format = useFormat();
  return ({lot, bestBefore}) =>
    [
      lot && t('purchasing.lotNamed', {lot}),
      bestBefore && t('purchasing.bestBeforeDay', {day: format.dayWithYear(bestBefore)}),
    ]
      .filter(Boolean)
      .join(', ');
}
