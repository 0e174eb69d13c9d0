import {useTranslation} from 'react-i18next';
import {useFormat} from '../../i18n/FormatContext';
import type {Tone} from '../../theme';

/** "$16.60 short", for what is missing from a count. */
export function useDifference(): (shortCents: number) => {label: string; tone: Tone} {
  const {t} = useTranslation();
  const {money} = useFormat();
  return shortCents => {
    if (shortCents === 0) return {label: t('cash.exact'), tone: 'good'};
    const amount = money(Math.abs(shortCents));
    return shortCents > 0
      ? {label: t('cash.short', {amount}), tone: 'bad'}
      : {label: t('cash.over', {amount}), tone: 'warning'};
  };
}
