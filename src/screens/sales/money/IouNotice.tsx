import {daysBetween, isOverdue, type Iou} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components';
import {useToday} from '../../../hooks/workspace';
import {DecisionNotice} from '../../shared/decisions/DecisionNotice';

/** What needs attention about an IOU, if anything does. */
export function IouNotice({iou}: {iou: Iou}): ReactElement | null {
  const {t} = useTranslation();
  const today = useToday();

  if (iou.status === 'rejected') return <DecisionNotice decision={iou} />;
  if (iou.status === 'submitted') {
    const title = t('money.waitsForManager');
    return <Notice tone="warning" icon="clock-outline" title={title} detail={t('money.iouText')} />;
  }
  if (!isOverdue(iou, today)) return null;
  const days = t('kit.time.days', {count: daysBetween(iou.dueDate, today)});
  return <Notice tone="bad" title={t('money.overdueBy', {days})} detail={t('money.overdueText')} />;
}
