import {refundableOf, type RefundPayload} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MoneyField, Text, TextField, useField} from '../../../components';
import {useCommandForm} from '../../../hooks/useCommandForm';
import {useGo} from '../../../hooks/useGo';
import {useRow} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';
import {CustomerChoice} from '../../shared/CustomerChoice';
import {FormPage} from '../../shared/FormPage';
import {AccountCard} from '../money/AccountCard';
import {MethodChoice} from '../money/MethodChoice';
import {useBalanceAfter} from '../money/useBalanceAfter';

export function RefundForm({initial}: {initial?: Partial<RefundPayload>}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const {money} = useFormat();
  const form = useCommandForm('refund', {method: 'cash', ...initial, handedOver: true}, ({id}) =>
    go.instead('Refund', {id}),
  );
  const customer = useField(form.control, 'customerId');
  const amount = useField(form.control, 'amountCents');
  const account = useRow('customerAccounts', customer.value);
  const tooLarge =
    account && amount.value > refundableOf(account)
      ? t('problems.refundTooLarge', {refundableCents: money(refundableOf(account))})
      : undefined;

  return (
    <FormPage
      title={t('corrections.giveRefund')}
      form={form}
      saveLabel={t('corrections.confirmRefund')}
      summary={useBalanceAfter(customer.value, amount.value ?? 0)}>
      <CustomerChoice {...customer} />
      <MoneyField label={t('money.amount')} {...amount} error={tooLarge ?? amount.error} />
      <MethodChoice {...useField(form.control, 'method')} />
      <TextField multiline label={t('kit.reason')} {...useField(form.control, 'reason')} />
      <AccountCard customerId={customer.value} />
      <Text variant="detail">{t('corrections.refundText')}</Text>
    </FormPage>
  );
}
