import {field, importQuestions, limits, type AnswerTo, type CellFault} from '@draybook/domain';
import type {Cell} from '../files/sheet';
import {agreedReading} from './agreedReading';

export type DecimalMark = AnswerTo<'decimalMark'>;

/** How a file writes its figures, where that is known, and how many decimals the currency has. */
export type Notation = {mark: DecimalMark | undefined; decimals: number};

const CURRENCY = String.raw`[a-z]{0,3}\p{Sc}|${Intl.supportedValuesOf('currency').join('|')}`;
const CURRENCY_AT_EITHER_END = new RegExp(`^(${CURRENCY}) ?| ?(${CURRENCY})$`, 'giu');

/** -50, (50), 50- and 50 CR. */
const NEGATIVE = /^[-−–] ?(.+)$|^\((.+)\)$|^(.*[\d ])(?:-|cr)$/i;

const spellings: Record<DecimalMark, RegExp> = {
  point: /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+)(?:\.(\d*))?$/,
  comma: /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?$/,
};

/** What a cell means with each decimal mark. "1,250" has two meanings, and "1,25" only one. */
function meaningsOf(cell: Cell): Record<DecimalMark, number | undefined> {
  if (typeof cell === 'number') return {point: cell, comma: cell};
  const signed = cell.normalize('NFKC').replace(/^'/, '').replace(CURRENCY_AT_EITHER_END, '');
  const sign = NEGATIVE.test(signed) ? '-' : '';
  const bare = signed.replace(NEGATIVE, '$1$2$3').trim().replace(CURRENCY_AT_EITHER_END, '');
  function withMark(mark: DecimalMark): number | undefined {
    const [, whole = '', fraction = ''] = spellings[mark].exec(bare) ?? [];
    return whole || fraction ? Number(`${sign}${whole.replace(/\D/g, '')}.${fraction}`) : undefined;
  }
  return {point: withMark('point'), comma: withMark('comma')};
}

/** The decimal mark that a file's figures agree on, if any of them shows it. */
export function decimalMarkOf(figures: Cell[]): DecimalMark | undefined {
  return agreedReading(figures, importQuestions.decimalMark, meaningsOf);
}

/** What a cell can still mean. Of two meanings, the thousands come first. */
function figuresIn(cell: Cell, mark: DecimalMark | undefined): number[] {
  const meanings = meaningsOf(cell);
  const marked = mark && meanings[mark];
  if (marked !== undefined) return [marked];
  const figures = new Set(Object.values(meanings).filter(each => each !== undefined));
  return [...figures].sort((a, b) => Math.abs(b) - Math.abs(a));
}

export type Amount = {cents: number; isRounded: boolean};

/** In the currency's minor units, above or below 0. */
export function readAmount(cell: Cell, {mark, decimals}: Notation): Amount | CellFault {
  const [amount, other] = figuresIn(cell, mark);
  if (amount === undefined) return {reason: 'notAnAmount'};
  // Nobody writes three decimals in a currency that has none.
  if (other !== undefined && decimals > 0) return {reason: 'ambiguousAmount'};
  // In binary, 1.005 × 100 falls just short of 100.5.
  const exact = Number((amount * 10 ** decimals).toPrecision(14));
  if (Math.abs(exact) > limits.cents) return {reason: 'notAnAmount'};
  return {cents: Math.round(exact), isRounded: !Number.isInteger(exact)};
}

/** A whole number of 0 or more. "1,200" can only be one such number, but "12.000" can be two. */
export function readQty(cell: Cell, mark: DecimalMark | undefined): number | CellFault {
  const [qty, other] = figuresIn(cell, mark).filter(Number.isInteger);
  if (other !== undefined) return {reason: 'ambiguousAmount'};
  return field.qty.safeParse(qty).data ?? {reason: 'notAQty'};
}

/** The units in a case. */
export function readCount(cell: Cell): number | CellFault {
  const digits = /^(\d+)([.,]0+)?$/.exec(String(cell))?.[1];
  return field.positiveQty.safeParse(Number(digits)).data ?? {reason: 'notACount'};
}
