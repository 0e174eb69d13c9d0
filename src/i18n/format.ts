import {dayOf} from '@draybook/domain';
import {i18n, type Language} from './index';

export type FormatSettings = {language: Language; currency: string; timeZone: string};

type NumberFormats = {
  number(value: number): string;
  money(cents: number): string;
  /** Rounded to whole units: "$1,184". */
  wholeMoney(cents: number): string;
  /** For a chart's axis: "$8k". */
  compactMoney(cents: number): string;
  /** 0.94 is "94%". */
  percent(ratio: number): string;
  currencySymbol: string;
  decimalMark: string;
};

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

function numberFormats({language, currency}: FormatSettings): NumberFormats {
  function moneyFormat(minDigits: number, maxDigits: number): Intl.NumberFormat {
    return new Intl.NumberFormat(language, {
      style: 'currency',
      currency,
      currencyDisplay: 'narrowSymbol',
      minimumFractionDigits: minDigits,
      maximumFractionDigits: maxDigits,
    });
  }

  const plain = new Intl.NumberFormat(language);
  const percent = new Intl.NumberFormat(language, {style: 'percent', maximumFractionDigits: 1});
  const exact = moneyFormat(2, 2);
  const short = moneyFormat(0, 1);
  const whole = moneyFormat(0, 0);

  function compactMoney(cents: number): string {
    const units = cents / 100;
    if (Math.abs(units) < 1000) return whole.format(units);
    const roundsToMillions = Math.abs(units) >= 999_950;
    const [scale, suffix] = roundsToMillions ? [1_000_000, 'M'] : [1000, 'k'];
    return short.format(units / scale).replace(/\d(?=\D*$)/, lastDigit => lastDigit + suffix);
  }

  return {
    number: value => plain.format(withoutMinusZero(value)),
    money: cents => exact.format(withoutMinusZero(cents) / 100),
    wholeMoney: cents => whole.format(withoutMinusZero(Math.round(cents / 100))),
    compactMoney,
    percent: ratio => percent.format(ratio),
    currencySymbol: whole.format(0).replace(/[\d\s]/g, ''),
    decimalMark: plain.format(1.5).replace(/\d/g, ''),
  };
}

/** Negating a zero balance gives -0, which Intl writes with its sign. */
function withoutMinusZero(value: number): number {
  return value === 0 ? 0 : value;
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
