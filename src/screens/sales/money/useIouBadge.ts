import {isOverdue, type Iou} from '@draybook/domain';
import {useTranslation} from 'react-i18next';
import {useToday} from '../../../hooks/workspace';
import type {Tone} from '../../../theme';

const tones: Record<Iou['status'] | 'overdue', Tone> = {
  submitted: 'warning',
  approved: 'accent',
  overdue: 'bad',
  rejected: 'quiet',
  settled: 'good',
};

export function useIouBadge(iou: Iou): {label: string; tone: Tone} {
  const {t} = useTranslation();
  const standing = isOverdue(iou, useToday()) ? 'overdue' : iou.status;
  return {label: t(`money.iouStandings.${standing}`), tone: tones[standing]};
}
