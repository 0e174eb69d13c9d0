import type {Period} from '@draybook/domain';
import {useFormat} from '../../../i18n/FormatContext';

/** "1 Jan – 7 Jan", or "Thu 7 Jan" for one day. */
export function usePeriodText(): (period: Period) => string {
  const format = useFormat();
  return ({from, to}) =>
    from === to
      ? `${format.shortWeekday(from)} ${format.day(from)}`
      : `${format.day(from)} – ${format.day(to)}`;
}
