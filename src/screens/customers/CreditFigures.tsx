import {isOverdue, openIousOf} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Figures, Notice, ProgressBar, Row, Text} from '../../components';
import {useCredit} from '../../hooks/useCredit';
import {useGo} from '../../hooks/useGo';
import {useTable, useToday} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';

/** The balance against the limit, and any IOU that is overdue. */
export function CreditFigures({customerId}: {customerId: string}): ReactElement | null {
  const {t} = useTranslation();
  const go = useGo();
  const {money, day} = useFormat();
  const today = useToday();
  const overdue = openIousOf(useTable('ious'), customerId).filter(iou => isOverdue(iou, today));
  const credit = useCredit(customerId);
  if (!credit) return null;

  const {balanceCents, unsignedCents, limitCents, iouCents, overCents} = credit;
  const isOver = overCents > 0;
  const tone = isOver ? 'bad' : 'accent';

  return (
    <>
      <Figures
        figures={[
          balanceCents < 0
            ? {label: t('money.paidAhead'), value: money(-balanceCents), tone: 'good'}
            : {label: t('money.balance'), value: money(balanceCents), tone},
          {
            label: t('customers.unsigned'),
            value: money(unsignedCents),
            tone: unsignedCents > 0 ? 'warning' : undefined,
          },
        ]}>
        <ProgressBar
          total={limitCents + iouCents}
          segments={[
            {value: balanceCents, tone},
            {value: unsignedCents + Math.min(0, balanceCents), tone: 'warning'},
          ]}
        />
        <Row justify="space-between" gap={2} wrap>
          <Text variant="detail">
            {t(iouCents > 0 ? 'customers.limitWithIous' : 'customers.limit', {
              limit: money(limitCents),
              ious: money(iouCents),
            })}
          </Text>
          <Text variant="detailStrong" tone={isOver ? 'bad' : 'text'}>
            {t(isOver ? 'customers.overLimit' : 'customers.creditLeft', {
              amount: money(Math.abs(overCents)),
            })}
          </Text>
        </Row>
      </Figures>
      {overdue.map(({id, amountCents, paidCents, number, dueDate}) => (
        <Notice
          key={id}
          tone="bad"
          icon="clock-alert"
          title={t('customers.iouOverdue', {amount: money(amountCents - paidCents)})}
          detail={t('customers.wasDue', {number, day: day(dueDate)})}
          onPress={() => go.to('Iou', {id})}
        />
      ))}
    </>
  );
}
