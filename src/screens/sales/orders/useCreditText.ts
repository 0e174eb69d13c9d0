import {useTranslation} from 'react-i18next';
import {useCredit} from '../../../hooks/useCredit';
import {useFormat} from '../../../i18n/FormatContext';

/** "Owes $900.00 · limit $1,000.00 · IOUs $150.00" */
export function useCreditText(customerId: string): string | null {
  const {t} = useTranslation();
  const {money} = useFormat();
  const credit = useCredit(customerId);
  if (!credit) return null;

  const {balanceCents, unsignedCents, limitCents, iouCents} = credit;
  if (balanceCents === 0 && limitCents + iouCents === 0) return t('orders.hasNoCredit');
  const standing = t(balanceCents < 0 ? 'orders.aheadAndLimit' : 'orders.owesAndLimit', {
    balance: money(Math.abs(balanceCents)),
    limit: money(limitCents),
  });
  return [
    standing,
    iouCents > 0 && t('orders.plusIous', {amount: money(iouCents)}),
    unsignedCents > 0 && t('money.unsignedOf', {amount: money(unsignedCents)}),
  ]
    .filter(Boolean)
    .join(' · ');
}
