import {stands, type Payment} from '@draybook/domain';
import {type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Card,
  Divider,
  KeyValue,
  ListRow,
  Page,
  RowGroup,
  SectionTitle,
  Text,
} from '../../../components';
import {useGo} from '../../../hooks/useGo';
import {useName} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';
import {PostedHead} from '../../shared/PostedHead';
import {ScreenHeader} from '../../shared/ScreenHeader';
import {ShareFooter} from '../../shared/ShareFooter';
import {useVoiding} from '../../shared/useVoiding';
import {VoidHead} from '../../shared/VoidHead';
import {WithRecord} from '../../shared/WithRecord';
import {useAccountActions} from '../useAccountActions';
import {usePaymentSlip} from './usePaymentSlip';

function PaymentPage({payment}: {payment: Payment}): ReactElement {
  const {t} = useTranslation();
  const {money} = useFormat();
  const go = useGo();
  const {facts, parts, share} = usePaymentSlip(payment);
  const customer = useName('customers', payment.customerId);
  const voiding = useVoiding('paymentVoid', payment, {paymentId: payment.id});
  const accountActions = useAccountActions(payment.customerId, payment.number);

  function enterAgain(): void {
    const {id, customerId, amountCents, method, forOrderId, iouId} = payment;
    const orderIds = forOrderId ? [forOrderId, ...payment.orderIds] : payment.orderIds;
    go.instead('PaymentForm', {
      initial: {customerId, amountCents, method, orderIds, iouId, replacesId: id},
    });
  }

  return (
    <Page
      header={
        <ScreenHeader
          title={t('money.receipt')}
          subtitle={[payment.number, customer].filter(Boolean).join(' · ')}
          menu={[...accountActions, voiding.action]}
        />
      }
      footer={<ShareFooter onShare={share} />}>
      {stands(payment) && <PostedHead document={payment} place={customer} />}
      <VoidHead
        document={payment}
        onEnterAgain={enterAgain}
        onOpen={id => go.instead('Payment', {id})}
      />
      <Card>
        <Text variant="display" align="center" tone={payment.voidedAt ? 'quiet' : 'text'}>
          {money(payment.amountCents)}
        </Text>
        <Divider />
        {facts.map(fact => (
          <KeyValue key={fact.label} {...fact} />
        ))}
      </Card>
      {parts.length > 0 && <SectionTitle title={t('money.covers')} />}
      <RowGroup>
        {parts.map(({label, detail, value, open}, index) => (
          <ListRow
            key={index}
            icon={open ? 'receipt-text' : 'wallet'}
            title={label}
            detail={detail}
            trailing={value}
            onPress={open}
          />
        ))}
      </RowGroup>
      {voiding.sheet}
    </Page>
  );
}

export function PaymentScreen({id}: {id: string}): ReactElement {
  return (
    <WithRecord table="payments" id={id}>
      {payment => <PaymentPage payment={payment} />}
    </WithRecord>
  );
}
