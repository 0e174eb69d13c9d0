import {dayOf} from '@draybook/domain';
import {i18n} from './index';
import {numberFormats, type NumberFormats, type NumberSettings} from './numberFormats';

export type FormatSettings = NumberSettings & {timeZone: string};

/** A `day` is `YYYY-MM-DD`. An `iso` is an instant, shown in the company's time zone. */
type DateFormats = {
  /** "7 Jan", with the year when it isn't this one. */
  day(day: string): string;
  dayWithYear(day: string): string;
  weekday(day: string): string;
  shortWeekday(day: string): string;
  time(iso: string): string;
  dateTime(iso: string): string;
  /** The `YYYY-MM-DD` on which an instant falls. */
  dayOf(iso: string): string;
};

type SpanFormats = {
  /** "40 min", "2 h 5 min" or "3 days". */
  duration(ms: number): string;
  /** "just now" or "40 min ago". */
  ago(iso: string, nowMs?: number): string;
};

export type Format = NumberFormats & DateFormats & SpanFormats;

const minuteMs = 60_000;

/**
 * Intl formatters are slow to build, so keep the result for as long as the settings hold.
 * Hermes lacks compact notation, relative times and a number's parts on one platform or both.
 */
export function createFormat(settings: FormatSettings): Format {
  return {...numberFormats(settings), ...dateFormats(settings), ...spanFormats(settings)};
}

function dateFormats({language, timeZone}: FormatSettings): DateFormats {
  const month = new Intl.DateTimeFormat(language, {month: 'short', timeZone: 'UTC'});
  const weekday = new Intl.DateTimeFormat(language, {weekday: 'long', timeZone: 'UTC'});
  const shortWeekday = new Intl.DateTimeFormat(language, {weekday: 'short', timeZone: 'UTC'});
  const clock = new Intl.DateTimeFormat('en-GB', {hour: '2-digit', minute: '2-digit', timeZone});

  function dayAndMonth(day: string): string {
    const date = new Date(day);
    return `${date.getUTCDate()}\u00a0${month.format(date)}`;
  }

  function dayWithYear(day: string): string {
    return `${dayAndMonth(day)} ${yearOf(day)}`;
  }

  function shortestDay(day: string): string {
    const today = dayOf(new Date(), timeZone);
    return yearOf(day) === yearOf(today) ? dayAndMonth(day) : dayWithYear(day);
  }

  function time(iso: string): string {
    return clock.format(new Date(iso));
  }

  return {
    day: shortestDay,
    dayWithYear,
    weekday: day => weekday.format(new Date(day)),
    shortWeekday: day => shortWeekday.format(new Date(day)),
    time,
    dateTime: iso => `${shortestDay(dayOf(iso, timeZone))}, ${time(iso)}`,
    dayOf: iso => dayOf(iso, timeZone),
  };
}

function yearOf(day: string): string {
  return day.slice(0, 4);
}

function spanFormats({language}: FormatSettings): SpanFormats {
  const t = i18n.getFixedT(language);

  function duration(ms: number): string {
    const allMinutes = Math.max(0, Math.floor(ms / minuteMs));
    const hours = Math.floor(allMinutes / 60);
    const minutes = allMinutes % 60;
    if (hours >= 24) return t('kit.time.days', {count: Math.floor(hours / 24)});
    if (hours === 0) return t('kit.time.minutes', {minutes});
    if (minutes === 0) return t('kit.time.hours', {hours});
    return t('kit.time.hoursAndMinutes', {hours, minutes});
  }

  function ago(iso: string, nowMs: number = Date.now()): string {
    const ms = nowMs - Date.parse(iso);
    return ms < minuteMs ? t('kit.time.justNow') : t('kit.time.ago', {duration: duration(ms)});
  }

  return {duration, ago};
}
