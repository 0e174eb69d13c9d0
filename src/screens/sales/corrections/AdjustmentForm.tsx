import type {AdjustmentPayload} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DateField, MoneyField, Row, Text, TextField, useField} from '../../../components';
import {useCommandForm} from '../../../hooks/useCommandForm';
import {useGo} from '../../../hooks/useGo';
import {useToday} from '../../../hooks/workspace';
import {CustomerChoice} from '../../shared/CustomerChoice';
import {FormPage} from '../../shared/FormPage';
import {useBalanceAfter} from '../money/useBalanceAfter';
import {PackagingAdjustment} from './PackagingAdjustment';
import {SignChoice, type Sign} from './SignChoice';

export function AdjustmentForm({initial}: {initial?: Partial<AdjustmentPayload>}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const today = useToday();
  const form = useCommandForm('adjustment', {amountCents: 0, day: today, ...initial}, ({id}) =>
    go.instead('Adjustment', {id}),
  );
  const customer = useField(form.control, 'customerId');
  const amount = useField(form.control, 'amountCents');
  const day = useField(form.control, 'day');
  const [sign, setSign] = useState<Sign>(amount.value < 0 ? -1 : 1);

  function turn(next: Sign): void {
    setSign(next);
    amount.onChange(next * Math.abs(amount.value));
  }

  return (
    <FormPage
      title={t('corrections.adjust')}
      form={form}
      saveLabel={t('corrections.postAdjustment')}
      summary={useBalanceAfter(customer.value, amount.value)}>
      <CustomerChoice {...customer} />
      <SignChoice of="owes" value={sign} onChange={turn} />
      <Row even align="flex-start">
        <MoneyField
          label={t('money.amount')}
          value={Math.abs(amount.value) || null}
          onChange={cents => amount.onChange(sign * (cents ?? 0))}
          error={amount.error}
        />
        <DateField
          label={t('corrections.countsFrom')}
          {...day}
          error={day.value && day.value > today ? t('problems.dayInFuture') : day.error}
        />
      </Row>
      <TextField multiline label={t('kit.reason')} {...useField(form.control, 'reason')} />
      <PackagingAdjustment customerId={customer.value} {...useField(form.control, 'packaging')} />
      <Text variant="detail">{t('corrections.adjustmentText')}</Text>
    </FormPage>
  );
}
