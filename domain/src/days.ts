/** A day is `YYYY-MM-DD`. Days sort and compare as text. */

export const DAY_MS = 86_400_000;

const calendars = new Map<string, Intl.DateTimeFormat>();

/** The day on which an instant falls in a time zone. */
export function dayOf(instant: string | Date, timeZone: string): string {
  const calendar =
    calendars.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {timeZone, year: 'numeric', month: '2-digit', day: '2-digit'});
  calendars.set(timeZone, calendar);
  const [month, day, year] = calendar.format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
}

function findFirstHour(day: string, timeZone: string): string {
  const instant = new Date(Date.parse(day) - DAY_MS);
  while (dayOf(instant, timeZone) < day) instant.setUTCHours(instant.getUTCHours() + 1);
  return instant.toISOString();
}

const firstHours = new Map<string, string>();

/** An instant within the first hour of a day in a time zone. It is kept, since an import asks per row. */
export function firstHourOf(day: string, timeZone: string): string {
  const key = `${day} ${timeZone}`;
  const instant = firstHours.get(key) ?? findFirstHour(day, timeZone);
  firstHours.set(key, instant);
  return instant;
}

export function addDays(day: string, days: number): string {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `to` comes before `from`. */
export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function addMs(instant: string | Date, ms: number): string {
  return new Date(new Date(instant).getTime() + ms).toISOString();
}
