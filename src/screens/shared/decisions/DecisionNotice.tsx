import type {Decision} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components';
import {useName} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';

/** Who decided, when, and why if they said no. Before a decision it draws nothing. */
export function DecisionNotice({decision}: {decision: Decision}): ReactElement | null {
  const {t} = useTranslation();
  const format = useFormat();
  const {approverId, decidedAt, rejectReason} = decision;
  const name = useName('members', approverId);
  if (!decidedAt) return null;

  const when = format.dateTime(decidedAt);
  return rejectReason ? (
    <Notice
      tone="bad"
      icon="close-circle"
      title={rejectReason}
      detail={`${t('approvals.rejectedBy', {name})}\n${when}`}
    />
  ) : (
    <Notice tone="good" title={t('approvals.approvedBy', {name})} detail={when} />
  );
}
