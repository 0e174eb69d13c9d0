import {wholeDaysOf, type NetSales} from '@draybook/domain';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../i18n/FormatContext';
import type {Tone} from '../../../theme';
import {rounded} from '../../../utils/rounded';

/** Over whole days. Without sales in the period before, there is no verdict. */
export function changeInPercent(sales: NetSales, today: NetSales | undefined): number | undefined {
  const {netCents, beforeCents} = wholeDaysOf(sales, today);
  return beforeCents > 0 ? rounded((100 * (netCents - beforeCents)) / beforeCents) : undefined;
}

/** That change in words, as "Up 8%". */
export function useTrend(): (
  sales: NetSales,
  today: NetSales | undefined,
) => {label: string; tone: Tone} | undefined {
  const {t} = useTranslation();
  const format = useFormat();
  return (sales, today) => {
    const points = changeInPercent(sales, today);
    if (points === undefined) return undefined;
    if (points === 0) return {label: t('reports.sales.level'), tone: 'quiet'};
    const percent = format.percent(Math.abs(points) / 100);
    return points > 0
      ? {label: t('reports.sales.up', {percent}), tone: 'good'}
      : {label: t('reports.sales.down', {percent}), tone: 'bad'};
  };
}
