import {refundableOf} from '@draybook/domain';
import {useTranslation} from 'react-i18next';
import type {MenuAction} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useMay, useRow} from '../../hooks/workspace';

/** The menu actions that put a store's account right. `about` is the number of the record in sight. */
export function useAccountActions(
  customerId: string,
  about?: string | null,
): (MenuAction | false)[] {
  const {t} = useTranslation();
  const go = useGo();
  const account = useRow('customerAccounts', customerId);
  const amountCents = account ? refundableOf(account) : 0;
  const reason = about ? `${about}: ` : '';
  const [mayRefund, mayAdjust] = [useMay('refund'), useMay('adjustment')];
  return [
    mayRefund &&
      amountCents > 0 && {
        icon: 'cash-refund',
        label: t('corrections.giveRefund'),
        onPress: () => go.to('RefundForm', {initial: {customerId, amountCents, reason}}),
      },
    mayAdjust && {
      icon: 'plus-minus-variant',
      label: t('corrections.adjust'),
      onPress: () => go.to('AdjustmentForm', {initial: {customerId, reason}}),
    },
  ];
}
