import {isPurchaseReturn, type Billable} from '@draybook/domain';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../i18n/FormatContext';

/** A receipt or a return as an invoice lists it. */
export function useCoveredText(): (document: Billable) => {title: string; detail: string} {
  const {t} = useTranslation();
  const format = useFormat();
  return document => {
    const number = document.number ?? t('sync.waitingToSend');
    const day = format.day(format.dayOf(document.createdAt));
    if (isPurchaseReturn(document))
      return {
        title: `${number} · ${t(`purchasing.settlements.${document.settlement}`)}`,
        detail: day,
      };
    return {
      title: [number, document.deliveryNote].filter(Boolean).join(' · '),
      detail: document.reversalId ? `${day} · ${t('purchasing.reversed')}` : day,
    };
  };
}
