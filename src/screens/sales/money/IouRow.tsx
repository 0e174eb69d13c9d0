import type {Iou} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components';
import {useName} from '../../../features/hooks';
import {useFormat} from '../../../i18n/FormatContext';
import {useGo} from '../../../navigation/useGo';
import {Amount} from './Amount';
import {useIouBadge} from './useIouBadge';

export function IouRow({iou}: {iou: Iou}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const badge = useIouBadge(iou);
  const due = t('money.dueOn', {day: useFormat().day(iou.dueDate)});
  return (
    <ListRow
      icon="file-sign"
      tone={badge.tone}
      title={useName('customers', iou.customerId)}
      detail={`${iou.number ?? t('sync.waitingToSend')} · ${due}`}
      trailing={<Amount cents={iou.amountCents} {...badge} />}
      onPress={() => go.to('Iou', {id: iou.id})}
    />
  );
}
