import {signOffCode} from '@draybook/domain';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {Button, Card, Column, Footer, Page, showDone, showProblem, Text} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useOutcome} from '../../hooks/useOutcome';
import {useShowProblem} from '../../hooks/useSend';
import {useIsOnline, useRow} from '../../hooks/workspace';
import {useVerifyCodeMutation} from '../../services/deliveryApi';
import {space} from '../../theme';
import {ScreenHeader} from '../shared/ScreenHeader';
import {OutgoingRow} from './OutgoingRow';
import {CodeBoxes} from './signOff/CodeBoxes';
import {CodeNotice} from './signOff/CodeNotice';
import {PhotoSignOffSheet} from './signOff/PhotoSignOffSheet';
import {SendCodeButton} from './signOff/SendCodeButton';
import {minutesAndSeconds, useCodeCountdowns} from './signOff/useCodeCountdowns';
import {useAsTaken} from './useAsTaken';
import {WithDelivery, type DeliveryProps} from './WithDelivery';

function SignOffPage({delivery, order}: DeliveryProps): ReactElement {
  const {id, status, attempts, codeSentAt} = delivery;
  const {t} = useTranslation();
  const go = useGo();
  const toast = useShowProblem();
  const isOnline = useIsOnline();
  const asTaken = useAsTaken(order, delivery);
  const outcomeOf = useOutcome('deliveries', id);
  const store = useRow('customers', delivery.customerId);
  const {expiresInMs, resendInMs = 0} = useCodeCountdowns(delivery) ?? {};
  const [verify] = useVerifyCodeMutation();
  const [isTakingPhoto, setTakingPhoto] = useState(false);

  // Each try starts with empty boxes.
  const thisTry = `${codeSentAt} ${attempts}`;
  const [typed, setTyped] = useState({atTry: thisTry, digits: ''});
  const code = typed.atTry === thisTry ? typed.digits : '';
  const triesLeft = signOffCode.tries - attempts;
  const isVoid = triesLeft === 0 || expiresInMs === 0;

  const awaitsCode = status === 'code_sent';
  useEffect(() => {
    if (!awaitsCode) go.back();
  }, [awaitsCode, go]);

  async function confirm(): Promise<void> {
    const {data, error} = await verify({id, code});
    if (data?.result === 'expired') showProblem(t('deliveries.code.expired'));
    // On a small phone, the keyboard covers the notice under the boxes.
    if (data?.result === 'wrong' && Keyboard.isVisible()) {
      showProblem(t('deliveries.code.wrong', {count: data.attemptsLeft}));
    }
    const {problem, isSynced} = await outcomeOf(
      error,
      row => row.status === 'signed' || row.attempts !== attempts,
    );
    if (problem) toast(problem);
    // The screen follows the delivery's row, and the signal may go before that arrives.
    if (!isSynced && data?.result === 'ok') showDone(t('deliveries.signed'));
  }

  return (
    <Page
      header={
        <ScreenHeader
          title={t('deliveries.signOff')}
          subtitle={`${order.number} · ${store?.name}`}
        />
      }
      footer={
        !isVoid && (
          <Footer reason={isOnline ? null : t('deliveries.code.offline')}>
            <Button
              icon="check"
              label={t('deliveries.code.confirm')}
              disabled={code.length < signOffCode.digits}
              onPress={confirm}
            />
          </Footer>
        )
      }>
      <Card>
        <OutgoingRow isBeingSigned order={asTaken} delivery={delivery} />
      </Card>
      {!isVoid && (
        <Column gap={space.sm} style={styles.ask}>
          <Text role="heading" variant="title" align="center">
            {t('deliveries.code.ask', {digits: signOffCode.digits})}
          </Text>
          <Text tone="quiet" align="center">
            {t('deliveries.code.sentTo', {ending: store?.phone.replace(/\D/g, '').slice(-4)})}
            {!!expiresInMs &&
              `\n${t('deliveries.code.worksFor', {time: minutesAndSeconds(expiresInMs)})}`}
          </Text>
        </Column>
      )}
      <CodeBoxes
        key={thisTry}
        disabled={isVoid}
        onChange={digits => setTyped({atTry: thisTry, digits})}
      />
      <CodeNotice triesLeft={triesLeft} hasExpired={expiresInMs === 0} />
      <SendCodeButton
        deliveryId={id}
        variant={isVoid ? 'primary' : 'soft'}
        icon="message-text"
        label={
          resendInMs > 0
            ? t('deliveries.code.sendAgainIn', {time: minutesAndSeconds(resendInMs)})
            : t('deliveries.code.sendAgain')
        }
        disabled={resendInMs > 0}
        onSent={() => showDone(t('deliveries.code.sentAgain'))}
      />
      <Button
        variant="soft"
        icon="camera"
        label={t('deliveries.photo.signOff')}
        onPress={() => setTakingPhoto(true)}
      />
      {isTakingPhoto && <PhotoSignOffSheet deliveryId={id} onClose={() => setTakingPhoto(false)} />}
    </Page>
  );
}

/** It opens above its delivery, and closes once that no longer waits for a code. */
export function SignOffScreen({id}: {id: string}): ReactElement {
  return <WithDelivery id={id} page={SignOffPage} />;
}

const styles = StyleSheet.create({ask: {paddingTop: space.gap, paddingBottom: space.sm}});
