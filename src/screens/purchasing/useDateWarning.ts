import {daysBetween, freshnessOf} from '@draybook/domain';
import {useTranslation} from 'react-i18next';
import {selectReceivingSettings} from '../../features/purchasing';
import {useAppSelector, useToday} from '../../hooks/workspace';

/** Words for a date that has passed, or leaves less shelf life than the company asks for. */
export function useDateWarning(): (bestBefore: string | null) => string | null {
  const {t} = useTranslation();
  const today = useToday();
  const settings = useAppSelector(selectReceivingSettings);
  return bestBefore => {
    if (!bestBefore) return null;
    const daysLeft = daysBetween(today, bestBefore);
    const freshness = freshnessOf(daysLeft, settings);
    if (freshness === 'fresh') return null;
    return freshness === 'expired'
      ? t('purchasing.pastItsDate')
      : t('purchasing.daysLeft', {count: daysLeft});
  };
}
