import {balanceOf} from '@draybook/domain';
import {useTranslation} from 'react-i18next';
import type {FooterSummary} from '../../../components';
import {useRow} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';

/** For a form's footer: where the store will stand once it owes so much more, or less. */
export function useBalanceAfter(
  customerId: string | undefined,
  cents: number,
): FooterSummary | undefined {
  const {t} = useTranslation();
  const {money} = useFormat();
  const account = useRow('customerAccounts', customerId);
  if (!account) return undefined;
  const afterCents = balanceOf(account) + cents;
  return {
    label: t(afterCents < 0 ? 'money.aheadAfter' : 'money.owesAfter'),
    figure: money(Math.abs(afterCents)),
  };
}
