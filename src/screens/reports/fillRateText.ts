import type {FillRate} from '@draybook/domain';
import type {Format} from '../../i18n/format';

export function fillRateText({filled, ordered}: FillRate, format: Format): string {
  return ordered > 0 ? format.percent(filled / ordered) : '–';
}

/** For a spreadsheet: 94.5 for 94.5%. */
export function fillRateCell({filled, ordered}: FillRate): number | null {
  return ordered > 0 ? Math.round((1000 * filled) / ordered) / 10 : null;
}
