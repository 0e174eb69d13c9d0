import {addDays, field, importQuestions, type AnswerTo, type CellFault} from '@draybook/domain';
import type {Cell} from '../files/sheet';
import {agreedReading} from './agreedReading';

type DateOrder = AnswerTo<'dateOrder'>;

const MONTHS = 'jan|ene feb mar apr|abr may jun jul aug|ago sep|set oct nov dec|dic'
  .split(' ')
  .map(start => new RegExp(`^(${start})`, 'i'));

const TIME_OF_DAY = /[T ,]+\d\d?:\d\d.*$/;
const WEEKDAY = /^\p{L}+\.?, /u;

/** A spreadsheet counts days from here, and shows the count once a cell has lost its format. */
const SPREADSHEET_DAY_0 = '1899-12-30';
const DAY_COUNT = /^([3-6]\d{4})([.,]\d+)?$/;

function dayFrom(year = '', month = '', day = ''): string | undefined {
  const fullYear = year.length === 2 ? `20${year}` : year;
  return field.day.safeParse(`${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`).data;
}

function eitherWay(day: string | undefined): Record<DateOrder, string | undefined> {
  return {dayFirst: day, monthFirst: day};
}

/** What a cell means in each order. 03/04/2026 has two meanings, and 13/04/2026 only one. */
function meaningsOf(cell: Cell): Record<DateOrder, string | undefined> {
  const text = String(cell).replace(TIME_OF_DAY, '').replace(WEEKDAY, '');
  const count = DAY_COUNT.exec(text)?.[1];
  if (count) return eitherWay(addDays(SPREADSHEET_DAY_0, Number(count)));

  const numbers = text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3').match(/\d+/g) ?? [];
  const [first = '', second, third] = numbers;
  const words = text.match(/\p{L}+/gu) ?? [];
  const month = MONTHS.findIndex(name => words.some(word => name.test(word))) + 1;
  if (numbers.length !== (month ? 2 : 3)) return eitherWay(undefined);
  if (month) {
    const [year, day] = first.length === 4 ? [first, second] : [second, first];
    return eitherWay(dayFrom(year, String(month), day));
  }
  if (first.length === 4) return eitherWay(dayFrom(first, second, third));
  return {dayFirst: dayFrom(third, second, first), monthFirst: dayFrom(third, first, second)};
}

/** The order that a file's dates agree on, if any of them shows it. */
export function dateOrderOf(dates: Cell[]): DateOrder | undefined {
  return agreedReading(dates, importQuestions.dateOrder, meaningsOf);
}

export function readDay(cell: Cell, order: DateOrder | undefined): string | CellFault {
  const meanings = meaningsOf(cell);
  const [day, other] = new Set(Object.values(meanings).filter(each => each !== undefined));
  if (!other) return day ?? {reason: 'notADate'};
  return (order && meanings[order]) ?? {reason: 'ambiguousDate'};
}
