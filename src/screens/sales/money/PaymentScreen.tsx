import type {Payment} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import {
  Button,
  Card,
  Divider,
  Footer,
  KeyValue,
  ListRow,
  Page,
  ReasonSheet,
  ResultHead,
  RowGroup,
  SectionTitle,
  Text,
} from '../../../components';
import {useGo} from '../../../hooks/useGo';
import {useSend} from '../../../hooks/useSend';
import {useMay, useName} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';
import {PostedHead} from '../../shared/PostedHead';
import {ScreenHeader} from '../../shared/ScreenHeader';
import {WithRecord} from '../../shared/WithRecord';
import {usePaymentSlip} from './usePaymentSlip';

function PaymentPage({payment}: {payment: Payment}): ReactElement {
  const {t} = useTranslation();
  const {money} = useFormat();
  const go = useGo();
  const send = useSend();
  const {facts, parts, share} = usePaymentSlip(payment);
  const customer = useName('customers', payment.customerId);
  const voider = useName('members', payment.voidedBy);
  const mayVoid = useMay('paymentVoid') && !payment.voidedAt;
  const [isVoiding, setVoiding] = useState(false);

  async function makeVoid(reason: string): Promise<void> {
    if (await send('paymentVoid', {id: newId(), paymentId: payment.id, reason})) setVoiding(false);
  }

  return (
    <Page
      header={
        <ScreenHeader
          title={t('money.receipt')}
          subtitle={[payment.number, customer].filter(Boolean).join(' · ')}
          menu={[
            mayVoid && {
              icon: 'cash-remove',
              danger: true,
              label: t('money.voidPayment'),
              onPress: () => setVoiding(true),
            },
          ]}
        />
      }
      footer={
        <Footer>
          <Button variant="soft" icon="share-variant" label={t('shell.share')} onPress={share} />
          <Button label={t('kit.done')} onPress={go.back} />
        </Footer>
      }>
      {payment.voidReason ? (
        <ResultHead
          icon="cash-remove"
          tone="bad"
          title={t('money.voidedBy', {name: voider})}
          detail={payment.voidReason}
        />
      ) : (
        <PostedHead document={payment} place={customer} />
      )}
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
        {parts.map(({orderId, label, detail, value}) => (
          <ListRow
            key={orderId ?? label}
            icon={orderId ? 'receipt-text' : 'wallet'}
            title={label}
            detail={detail}
            trailing={value}
            onPress={orderId ? (): void => go.to('Order', {id: orderId}) : undefined}
          />
        ))}
      </RowGroup>
      {isVoiding && (
        <ReasonSheet
          danger
          title={t('money.voidPayment')}
          text={t('money.voidText')}
          confirmLabel={t('money.confirmVoid')}
          onConfirm={makeVoid}
          onClose={() => setVoiding(false)}
        />
      )}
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
