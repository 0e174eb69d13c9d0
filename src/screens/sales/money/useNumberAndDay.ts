import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../i18n/FormatContext';

/** "SO-1187 · 7 Jan" */
export function useNumberAndDay(): (number: string | null, at: string) => string {
  const {t} = useTranslation();
  const format = useFormat();
  return (number, at) => `${number ?? t('sync.waitingToSend')} · ${format.day(format.dayOf(at))}`;
}
