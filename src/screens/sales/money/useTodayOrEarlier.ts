import type {Dated} from '@draybook/domain';
import {useTranslation} from 'react-i18next';
import {useToday} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';

/** The section of a list that a record stands in. */
export function useTodayOrEarlier(): (record: Dated) => string {
  const {t} = useTranslation();
  const {dayOf} = useFormat();
  const today = useToday();
  return ({createdAt}) => t(dayOf(createdAt) >= today ? 'shell.today' : 'orders.earlier');
}
