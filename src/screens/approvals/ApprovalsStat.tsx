import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatCard} from '../../components';
import {selectWaiting} from '../../features/approvals';
import {selectUnseenNotices} from '../../features/inbox';
import {useMinute} from '../../hooks/useClock';
import {useGo} from '../../hooks/useGo';
import {useAppSelector, useRole} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';

export function ApprovalsStat(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const role = useRole();
  const now = useMinute();
  const waiting = useAppSelector(state => selectWaiting(state, role));
  const count = useAppSelector(selectUnseenNotices).length;
  const [oldest] = waiting;
  return (
    <StatCard
      icon="check-decagram"
      tone={oldest || count > 0 ? 'warning' : 'good'}
      label={t('approvals.toApprove')}
      figure={format.number(waiting.length)}
      footer={
        oldest
          ? {label: t('approvals.oldest'), value: format.duration(now - Date.parse(oldest.sentAt))}
          : {label: count > 0 ? t('notices.toSee', {count}) : t('approvals.allDecided')}
      }
      onPress={() => go.toList('Approvals')}
    />
  );
}
