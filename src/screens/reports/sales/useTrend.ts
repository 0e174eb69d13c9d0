import {wholeDaysOf, type NetSales} from '@draybook/domain';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../i18n/FormatContext';
import type {Tone} from '../../../theme';
import {rounded} from '../../../utils/rounded';

/** "Up 8%", over whole days. Without sales in the period before, it gives no verdict. */
export function useTrend(): (
  sales: NetSales,
  today: NetSales | undefined,
) => {label: string; tone: Tone} | undefined {
  const {t} = useTranslation();
  const format = useFormat();
  return (sales, today) => {
    const {netCents, beforeCents} = wholeDaysOf(sales, today);
    if (beforeCents <= 0) return undefined;
    const points = rounded((100 * (netCents - beforeCents)) / beforeCents);
    if (points === 0) return {label: t('reports.sales.level'), tone: 'quiet'};
    const percent = format.percent(Math.abs(points) / 100);
    return points > 0
      ? {label: t('reports.sales.up', {percent}), tone: 'good'}
      : {label: t('reports.sales.down', {percent}), tone: 'bad'};
  };
}
