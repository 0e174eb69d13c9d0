import {iouApproval, type Iou} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import {
  Button,
  ConfirmSheet,
  Footer,
  Page,
  ResultHead,
  SectionTitle,
  type Action,
} from '../../../components';
import {useGo} from '../../../hooks/useGo';
import {useSend} from '../../../hooks/useSend';
import {useSyncNow} from '../../../hooks/useSyncNow';
import {useMay, useName, useRole} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';
import {ScreenHeader} from '../../shared/ScreenHeader';
import {WithRecord} from '../../shared/WithRecord';
import {AccountCard} from './AccountCard';
import {IouFacts} from './IouFacts';
import {IouNotice} from './IouNotice';
import {useIouBadge} from './useIouBadge';

function useNextStep(iou: Iou): Action | null {
  const {t} = useTranslation();
  const go = useGo();
  const mayDecide = iouApproval.roles.includes(useRole());
  const {id, customerId, amountCents, reason} = iou;
  if (iou.status === 'submitted' && mayDecide) {
    return {label: t('approvals.decide'), onPress: () => go.to('Approval', {kind: 'ious', id})};
  }
  if (iou.status === 'approved') {
    const initial = {customerId, iouId: id, amountCents: amountCents - iou.paidCents};
    return {label: t('money.takePayment'), onPress: () => go.to('PaymentForm', {initial})};
  }
  if (iou.status !== 'rejected') return null;
  const initial = {customerId, amountCents, reason};
  return {label: t('money.applyAgain'), onPress: () => go.instead('IouForm', {initial})};
}

function IouPage({iou}: {iou: Iou}): ReactElement {
  const {t} = useTranslation();
  const {money} = useFormat();
  const go = useGo();
  const send = useSend();
  const badge = useIouBadge(iou);
  const next = useNextStep(iou);
  const customer = useName('customers', iou.customerId);
  const maySettle = useMay('iouSettle') && iou.status === 'approved';
  const [isSettling, setSettling] = useState(false);

  async function settle(): Promise<void> {
    await send('iouSettle', {id: newId(), iouId: iou.id});
    setSettling(false);
  }

  return (
    <Page
      {...useSyncNow()}
      header={
        <ScreenHeader
          title={t('money.iou')}
          subtitle={`${iou.number ?? t('sync.waitingToSend')} · ${customer}`}
          menu={[
            maySettle && {
              icon: 'file-check',
              label: t('money.settle'),
              onPress: () => setSettling(true),
            },
          ]}
        />
      }
      footer={
        next && (
          <Footer>
            <Button {...next} />
          </Footer>
        )
      }>
      <ResultHead
        icon="file-sign"
        tone={badge.tone}
        title={money(iou.amountCents)}
        detail={iou.reason}
        badge={badge}
      />
      <IouNotice iou={iou} />
      <IouFacts iou={iou} />
      <SectionTitle
        title={customer}
        action={{label: t('shell.details'), onPress: () => go.to('Customer', {id: iou.customerId})}}
      />
      <AccountCard customerId={iou.customerId} />
      {isSettling && (
        <ConfirmSheet
          title={t('money.settle')}
          text={t('money.settleText')}
          confirmLabel={t('shell.confirm')}
          onConfirm={settle}
          onClose={() => setSettling(false)}
        />
      )}
    </Page>
  );
}

export function IouScreen({id}: {id: string}): ReactElement {
  return (
    <WithRecord table="ious" id={id}>
      {iou => <IouPage iou={iou} />}
    </WithRecord>
  );
}
