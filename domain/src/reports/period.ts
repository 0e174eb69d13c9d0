import {z} from 'zod';
import {addDays, daysBetween} from '../days';
import * as field from '../fields';

export const LONGEST_PERIOD_DAYS = 366;

/** Days in the company's time zone. Both ends belong to it. */
export type Period = {from: string; to: string};

/** One day's figure in a chart. A day on which nothing happened is left out. */
export type DayValue = {day: string; value: number};

export function daysIn({from, to}: Period): number {
  return daysBetween(from, to) + 1;
}

export function periodFaultOf(period: Period): 'endsBeforeStart' | 'tooManyDays' | null {
  if (period.to < period.from) return 'endsBeforeStart';
  return daysIn(period) > LONGEST_PERIOD_DAYS ? 'tooManyDays' : null;
}

export const periodSchema = z
  .object({from: field.day, to: field.day})
  .superRefine((period, context) => {
    const message = periodFaultOf(period);
    if (message) context.addIssue({code: 'custom', message, path: ['to']});
  });

/** As many days again, ending the day before this period starts. */
export function periodBefore(period: Period): Period {
  return {from: addDays(period.from, -daysIn(period)), to: addDays(period.from, -1)};
}

export function monthUpTo(day: string): Period {
  return {from: `${day.slice(0, 8)}01`, to: day};
}

/** The whole calendar month before this day's. */
export function monthBefore(day: string): Period {
  return monthUpTo(addDays(monthUpTo(day).from, -1));
}
