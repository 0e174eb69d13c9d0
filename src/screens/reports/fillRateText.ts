import type {FillRate} from '@draybook/domain';
import type {Format} from '../../i18n/format';

export function fillRateText({filled, ordered}: FillRate, format: Format): string {
  return ordered > 0 ? format.percent(filled / ordered) : '–';
}
