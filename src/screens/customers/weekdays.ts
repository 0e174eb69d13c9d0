import {addDays} from '@draybook/domain';

const A_MONDAY = '2024-01-01';

export const weekdays = [1, 2, 3, 4, 5, 6, 7];

/** Some day that falls on this weekday, since only a day can be formatted. */
export function dayOnWeekday(weekday: number): string {
  return addDays(A_MONDAY, weekday - 1);
}
