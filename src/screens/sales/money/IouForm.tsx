import {addDays, type IouPayload} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DateField, MoneyField, Row, showDone, Text, TextField, useField} from '../../../components';
import {useCommandForm} from '../../../hooks/useCommandForm';
import {useGo} from '../../../hooks/useGo';
import {useToday} from '../../../hooks/workspace';
import {CustomerChoice} from '../../shared/CustomerChoice';
import {FormPage} from '../../shared/FormPage';
import {AccountCard} from './AccountCard';

const USUAL_DAYS = 14;

export function IouForm({initial}: {initial?: Partial<IouPayload>}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const today = useToday();
  const form = useCommandForm('iou', {dueDate: addDays(today, USUAL_DAYS), ...initial}, () => {
    showDone(t('money.applied'));
    go.back();
  });
  const customer = useField(form.control, 'customerId');
  const dueDate = useField(form.control, 'dueDate');

  return (
    <FormPage title={t('money.applyForIou')} form={form} saveLabel={t('approvals.send')}>
      <CustomerChoice {...customer} />
      <Row even align="flex-start">
        <MoneyField label={t('money.amount')} {...useField(form.control, 'amountCents')} />
        <DateField
          label={t('money.dueDate')}
          {...dueDate}
          error={dueDate.value < today ? t('problems.dueDatePassed') : dueDate.error}
        />
      </Row>
      <TextField multiline label={t('kit.reason')} {...useField(form.control, 'reason')} />
      <AccountCard customerId={customer.value} />
      <Text variant="detail">{t('money.iouText')}</Text>
    </FormPage>
  );
}
