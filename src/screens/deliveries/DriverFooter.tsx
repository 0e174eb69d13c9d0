import {isLocked, isToHandOver, type Delivery} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Footer} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useIsOnline} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {PhotoSignOffSheet} from './signOff/PhotoSignOffSheet';
import {SendCodeButton} from './signOff/SendCodeButton';
import {useNotTaken} from './signOff/useNotTaken';
import {useToCollect} from './useAsTaken';
import type {DeliveryProps} from './WithDelivery';

function SignOffFooter({delivery}: {delivery: Delivery}): ReactElement {
  const {id, status} = delivery;
  const {t} = useTranslation();
  const go = useGo();
  const isOnline = useIsOnline();
  const [isTakingPhoto, setTakingPhoto] = useState(false);
  const {isChanged} = useNotTaken(id);
  const codeVariant = isOnline ? 'primary' : 'soft';
  const enterCode = (): void => go.to('SignOff', {id});

  return (
    <>
      <Footer reason={isOnline ? null : t('deliveries.code.offline')}>
        <Button
          variant={isOnline ? 'soft' : 'primary'}
          icon="camera"
          label={t('deliveries.photo.byPhoto')}
          onPress={() => setTakingPhoto(true)}
        />
        {status === 'code_sent' && !isLocked(delivery) && !isChanged ? (
          <Button variant={codeVariant} label={t('deliveries.code.enter')} onPress={enterCode} />
        ) : (
          <SendCodeButton
            deliveryId={id}
            variant={codeVariant}
            label={t('deliveries.code.send')}
            onSent={enterCode}
          />
        )}
      </Footer>
      {isTakingPhoto && <PhotoSignOffSheet deliveryId={id} onClose={() => setTakingPhoto(false)} />}
    </>
  );
}

function PaymentFooter({delivery, order}: DeliveryProps): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const {id, customerId} = order;
  const amountCents = useToCollect(order, delivery);

  if (amountCents === 0) {
    return (
      <Footer summary={{title: t('orders.paid'), detail: t('orders.nothingToCollect')}}>
        <Button label={t('kit.done')} onPress={go.back} />
      </Footer>
    );
  }
  return (
    <Footer summary={{label: t('deliveries.toCollect'), figure: format.money(amountCents)}}>
      <Button
        icon="cash"
        label={t('money.takePayment')}
        onPress={() => go.to('PaymentForm', {initial: {customerId, amountCents, orderIds: [id]}})}
      />
    </Footer>
  );
}

/** The driver's next step: getting the delivery signed, then getting it paid. */
export function DriverFooter({delivery, order}: DeliveryProps): ReactElement {
  return isToHandOver(delivery) ? (
    <SignOffFooter delivery={delivery} />
  ) : (
    <PaymentFooter delivery={delivery} order={order} />
  );
}
