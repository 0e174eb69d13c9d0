import {stands, type Refund} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Divider, KeyValue, Page, Text} from '../../../components';
import {useGo} from '../../../hooks/useGo';
import {useShareNote} from '../../../hooks/useShareNote';
import {useName} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';
import {PostedHead} from '../../shared/PostedHead';
import {ScreenHeader} from '../../shared/ScreenHeader';
import {ShareFooter} from '../../shared/ShareFooter';
import {useVoiding} from '../../shared/useVoiding';
import {VoidHead} from '../../shared/VoidHead';
import {WithRecord} from '../../shared/WithRecord';

function RefundPage({refund}: {refund: Refund}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const shareNote = useShareNote();
  const {id, customerId, amountCents, method, reason} = refund;
  const amount = useFormat().money(amountCents);
  const customer = useName('customers', customerId);
  const voiding = useVoiding('refundVoid', refund, {refundId: id});
  const facts = [
    {label: t('money.method'), value: t(`money.methods.${method}`)},
    {label: t('corrections.givenBy'), value: useName('members', refund.handledBy)},
    {label: t('kit.reason'), value: reason},
  ];

  function share(): Promise<void> {
    return shareNote(t('corrections.refund'), refund, [
      [!stands(refund) && `${t('money.void')}: ${refund.voidReason}`],
      [`${t('customers.customer')}: ${customer}`, `${t('money.amount')}: ${amount}`],
      facts.map(({label, value}) => `${label}: ${value}`),
    ]);
  }

  return (
    <Page
      header={
        <ScreenHeader
          title={t('corrections.refund')}
          subtitle={[refund.number, customer].filter(Boolean).join(' · ')}
          menu={[voiding.action]}
        />
      }
      footer={<ShareFooter onShare={share} />}>
      {stands(refund) && <PostedHead document={refund} place={customer} />}
      <VoidHead
        document={refund}
        onOpen={next => go.instead('Refund', {id: next})}
        onEnterAgain={() =>
          go.instead('RefundForm', {
            initial: {customerId, amountCents, method, reason, replacesId: id},
          })
        }
      />
      <Card>
        <Text variant="display" align="center" tone={stands(refund) ? 'text' : 'quiet'}>
          {amount}
        </Text>
        <Divider />
        {facts.map(fact => (
          <KeyValue key={fact.label} {...fact} />
        ))}
      </Card>
      {voiding.sheet}
    </Page>
  );
}

export function RefundScreen({id}: {id: string}): ReactElement {
  return (
    <WithRecord table="refunds" id={id}>
      {refund => <RefundPage refund={refund} />}
    </WithRecord>
  );
}
