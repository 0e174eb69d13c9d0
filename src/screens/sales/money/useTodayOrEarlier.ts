import type {Dated} from '@draybook/domain';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useToday} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';

/** The section of a list that a record stands in. */
export function useTodayOrEarlier(): (record: Dated) => string {
  const {t} = useTranslation();
  const {dayOf} = useFormat();
  const today = useToday();
  const todayTitle = t('shell.today');
  const earlierTitle = t('orders.earlier');
  return useCallback(
    ({createdAt}) => (dayOf(createdAt) >= today ? todayTitle : earlierTitle),
    [dayOf, today, todayTitle, earlierTitle],
  );
}
