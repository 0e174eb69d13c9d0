import {checkInvoice, isCreditNote, type InvoiceFigures} from '@draybook/domain';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../i18n/FormatContext';
import type {Tone} from '../../../theme';

/** "Matches", or "$50.36 too much". */
export function useVerdict(invoice: InvoiceFigures): {label: string; tone: Tone} {
  const {t} = useTranslation();
  const {differenceCents} = checkInvoice(invoice);
  const amount = useFormat().money(Math.abs(differenceCents));
  const isCredit = isCreditNote(invoice);
  if (differenceCents === 0) return {label: t('buying.matches'), tone: 'good'};
  return differenceCents > 0
    ? {label: t(isCredit ? 'buying.creditShort' : 'buying.tooMuch', {amount}), tone: 'bad'}
    : {label: t(isCredit ? 'buying.creditOver' : 'buying.tooLittle', {amount}), tone: 'warning'};
}
