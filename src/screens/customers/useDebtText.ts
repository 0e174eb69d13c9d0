import {useTranslation} from 'react-i18next';
import {useCredit} from '../../hooks/useCredit';
import {useFormat} from '../../i18n/FormatContext';

/** "Owes $900.00 of $1,000.00". */
export function useDebtText(customerId: string): string {
  const {t} = useTranslation();
  const {money} = useFormat();
  const {balanceCents = 0, limitCents = 0} = useCredit(customerId) ?? {};
  return balanceCents > 0
    ? t('customers.owesOfLimit', {balance: money(balanceCents), limit: money(limitCents)})
    : t('customers.owesNothing');
}
