/** Noon on that day in the phone's time zone, which is the one its calendars show. */
export function dateOn(day: string): Date {
  return new Date(`${day}T12:00:00`);
}

export function localDayOf(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
}
