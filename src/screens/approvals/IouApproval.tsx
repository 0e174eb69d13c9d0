import {newestFirst, type Iou} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Divider, Figures, KeyValue, RowGroup, SectionTitle, Text} from '../../components';
import {useCredit} from '../../hooks/useCredit';
import {useTable, useToday} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {AccountCard} from '../sales/money/AccountCard';
import {IouRow} from '../sales/money/IouRow';
import {DecisionPage} from '../shared/decisions/DecisionPage';

export function IouApproval({iou}: {iou: Iou}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const {id, number, customerId, amountCents, dueDate, reason, status} = iou;
  const overCents = useCredit(customerId)?.overCents ?? 0;
  const others = Object.values(useTable('ious'))
    .filter(other => other.customerId === customerId && other.id !== id && !other.finishedAt)
    .sort(newestFirst);

  function roomWith(extraCents: number): string {
    return format.money(Math.max(0, extraCents - overCents));
  }

  return (
    <DecisionPage
      kind="ious"
      row={iou}
      customerId={customerId}
      title={t('money.iou')}
      subtitle={number ?? t('sync.waitingToSend')}>
      <Figures
        figures={[
          {label: t('money.amount'), value: format.money(amountCents), tone: 'accent'},
          {
            label: t('approvals.due'),
            value: format.day(dueDate),
            tone: dueDate < today ? 'bad' : undefined,
          },
        ]}>
        <Divider />
        <Text align="center">{reason}</Text>
      </Figures>
      <SectionTitle title={t('approvals.storeCredit')} />
      <AccountCard customerId={customerId} />
      {status === 'submitted' && (
        <Card>
          <KeyValue label={t('approvals.roomNow')} value={roomWith(0)} />
          <KeyValue label={t('approvals.roomAfter')} value={roomWith(amountCents)} tone="good" />
        </Card>
      )}
      <SectionTitle title={t('approvals.otherIous')} />
      <RowGroup>
        {others.map(other => (
          <IouRow key={other.id} isAtStore iou={other} />
        ))}
        {others.length === 0 && <Text variant="detail">{t('approvals.noOtherIous')}</Text>}
      </RowGroup>
    </DecisionPage>
  );
}
