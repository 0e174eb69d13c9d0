import type {NetSales} from '@draybook/domain';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../i18n/FormatContext';
import type {Tone} from '../../../theme';

/** "Up 8%". Without sales in the period before, there is nothing to compare with. */
export function useTrend(): (sales: NetSales) => {label: string; tone: Tone} | undefined {
  const {t} = useTranslation();
  const format = useFormat();
  return ({netCents, beforeCents}) => {
    if (beforeCents <= 0) return undefined;
    const points = Math.round((100 * (netCents - beforeCents)) / beforeCents);
    if (points === 0) return {label: t('reports.sales.level'), tone: 'quiet'};
    const percent = format.percent(Math.abs(points) / 100);
    return points > 0
      ? {label: t('reports.sales.up', {percent}), tone: 'good'}
      : {label: t('reports.sales.down', {percent}), tone: 'bad'};
  };
}
