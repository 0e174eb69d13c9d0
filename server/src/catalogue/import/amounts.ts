import {limits, type CellFault} from '@draybook/domain';
import type {Cell} from './sheet';

export type DecimalMark = '.' | ',';

const CURRENCY = String.raw`[a-z]{0,3}\p{Sc}|${Intl.supportedValuesOf('currency').join('|')}`;
const CURRENCY_AT_EITHER_END = new RegExp(`^(${CURRENCY}) ?| ?(${CURRENCY})$`, 'giu');

const notations: Record<DecimalMark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+)(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?$/,
};

/** What a text means with each decimal mark. "1,250" has two meanings, and "1,25" only one. */
function meaningsOf(text: string): Record<DecimalMark, number | undefined> {
  const bare = text.normalize('NFKC').replace(/^'/, '').replace(CURRENCY_AT_EITHER_END, '');
  function withMark(mark: DecimalMark): number | undefined {
    const [, whole = '', fraction = ''] = notations[mark].exec(bare) ?? [];
    return whole || fraction ? Number(`${whole.replace(/\D/g, '')}.${fraction}`) : undefined;
  }
  return {'.': withMark('.'), ',': withMark(',')};
}

/** The decimal mark that a file's amounts agree on, if any of them shows it. */
export function decimalMarkOf(amounts: Cell[]): DecimalMark | undefined {
  const shown = new Set<DecimalMark>();
  for (const amount of new Set(amounts)) {
    if (typeof amount === 'number') continue;
    const {'.': withPoint, ',': withComma} = meaningsOf(amount);
    if (withPoint !== undefined && withComma === undefined) shown.add('.');
    if (withComma !== undefined && withPoint === undefined) shown.add(',');
  }
  return shown.size === 1 ? [...shown][0] : undefined;
}

function centsOf(amount: number | undefined): number | CellFault {
  if (amount === undefined) return {reason: 'notAnAmount'};
  // In binary, 1.005 × 100 falls just short of 100.5.
  const cents = Math.round(Number((amount * 100).toPrecision(15)));
  return amount >= 0 && cents <= limits.cents ? cents : {reason: 'notAnAmount'};
}

export function readCents(cell: Cell, mark: DecimalMark | undefined): number | CellFault {
  if (cell === '') return {reason: 'missing'};
  if (typeof cell === 'number') return centsOf(cell);
  const meanings = meaningsOf(cell);
  const [first, second] = new Set(Object.values(meanings).filter(each => each !== undefined));
  if (second === undefined) return centsOf(first);
  return mark ? centsOf(meanings[mark]) : {reason: 'ambiguousAmount'};
}
