import {
  addDays,
  daysBetween,
  daysIn,
  groupBy,
  sumOf,
  type DayValue,
  type Period,
} from '@draybook/domain';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../i18n/FormatContext';
import {usePeriodText} from '../frame/usePeriodText';
import type {Bar} from './Bar';

const WEEK = 7;
const MOST_SINGLE_DAYS = 31;
const MOST_DAYS_IN_WEEKS = 18 * WEEK;

type Grain = {keyOf(day: string): string; labelOf(firstDay: string): string};

/** A bar for each day of a period or, when it is long, for each week or month. */
export function useDayBars(): (period: Period, values: DayValue[]) => Bar[] {
  const {language} = useTranslation().i18n;
  const format = useFormat();
  const periodText = usePeriodText();
  const month = useMemo(
    () => new Intl.DateTimeFormat(language, {month: 'short', timeZone: 'UTC'}),
    [language],
  );

  const monthOf = (day: string): string => month.format(new Date(day));
  const dayAndMonth = (day: string): string => `${Number(day.slice(8))} ${monthOf(day)}`;

  function grainOf(period: Period): Grain {
    const length = daysIn(period);
    if (length <= MOST_SINGLE_DAYS) {
      return {keyOf: day => day, labelOf: length <= WEEK ? format.shortWeekday : dayAndMonth};
    }
    if (length <= MOST_DAYS_IN_WEEKS) {
      const keyOf = (day: string): string => `${Math.floor(daysBetween(day, period.to) / WEEK)}`;
      return {keyOf, labelOf: dayAndMonth};
    }
    return {keyOf: day => day.slice(0, 7), labelOf: monthOf};
  }

  return (period, values) => {
    const {keyOf, labelOf} = grainOf(period);
    const valueOn = new Map(values.map(({day, value}) => [day, value]));
    const days = Array.from({length: daysIn(period)}, (_, index) => addDays(period.from, index));
    return [...groupBy(days, keyOf).values()].map(run => ({
      label: labelOf(run[0]),
      title: periodText({from: run[0], to: addDays(run[0], run.length - 1)}),
      value: sumOf(run, day => valueOn.get(day) ?? 0),
    }));
  };
}
