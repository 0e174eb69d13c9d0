import {checkCredit, newestFirst, unsignedOf, type Iou} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Divider, Figures, KeyValue, RowGroup, SectionTitle, Text} from '../../components';
import {selectBooks} from '../../features/books';
import {useAppSelector, useToday} from '../../features/hooks';
import {useFormat} from '../../i18n/FormatContext';
import {IouRow} from '../sales/money/IouRow';
import {DecisionPage} from './DecisionPage';

export function IouApproval({iou}: {iou: Iou}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const books = useAppSelector(selectBooks);
  const {id, number, customerId, amountCents, dueDate, reason, status} = iou;
  const account = books.customerAccounts[customerId];
  const {balanceCents, limitCents, iouCents, overCents} = checkCredit(books, customerId, 0);
  const others = Object.values(books.ious)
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
          {label: t('approvals.amount'), value: format.money(amountCents), tone: 'accent'},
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
      <Card>
        <KeyValue
          label={t('approvals.balance')}
          value={format.money(balanceCents)}
          tone={overCents > 0 ? 'bad' : undefined}
        />
        <KeyValue
          label={t('approvals.unsigned')}
          value={format.money(account ? unsignedOf(account) : 0)}
        />
        <KeyValue label={t('approvals.creditLimit')} value={format.money(limitCents)} />
        <KeyValue label={t('approvals.openIous')} value={format.money(iouCents)} />
        <Divider />
        <KeyValue label={t('approvals.roomNow')} value={roomWith(0)} />
        {status === 'submitted' && (
          <KeyValue label={t('approvals.roomAfter')} value={roomWith(amountCents)} tone="good" />
        )}
      </Card>
      <SectionTitle title={t('approvals.otherIous')} />
      <RowGroup>
        {others.map(other => (
          <IouRow key={other.id} iou={other} />
        ))}
        {others.length === 0 && <Text variant="detail">{t('approvals.noOtherIous')}</Text>}
      </RowGroup>
    </DecisionPage>
  );
}
