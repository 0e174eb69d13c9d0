import {wasGranted, type Iou} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, KeyValue} from '../../../components';
import {useName} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';

export function IouFacts({iou}: {iou: Iou}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const approver = useName('members', iou.approverId);
  const settler = useName('members', iou.settledBy);
  return (
    <Card>
      <KeyValue label={t('money.dueDate')} value={format.dayWithYear(iou.dueDate)} />
      <KeyValue label={t('money.askedBy')} value={useName('members', iou.createdBy)} />
      {wasGranted(iou) && (
        <>
          <KeyValue label={t('money.approvedBy')} value={approver} />
          <KeyValue label={t('money.paidSoFar')} value={format.money(iou.paidCents)} />
        </>
      )}
      {!!settler && <KeyValue label={t('money.settledBy')} value={settler} />}
    </Card>
  );
}
