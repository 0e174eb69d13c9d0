import {newestFirst, sumOf} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow, Notice} from '../../../components';
import {useGo} from '../../../hooks/useGo';
import {useSyncNow} from '../../../hooks/useSyncNow';
import {useTable} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';
import {creditWays} from '../../shared/unsent/creditWays';
import {useCreditText} from './useCreditText';

type Props = {customerId: string; overCents: number};

export function CreditBlock({customerId, overCents}: Props): ReactElement {
  const {t} = useTranslation();
  const {money} = useFormat();
  const go = useGo();
  const {onRefresh} = useSyncNow();
  const figures = useCreditText(customerId);
  const ious = Object.values(useTable('ious')).filter(iou => iou.customerId === customerId);
  const waiting = ious.filter(iou => iou.status === 'submitted');
  const [latest] = ious.sort(newestFirst);

  function iouNews(): string | null {
    if (waiting.length > 0) {
      const amount = money(sumOf(waiting, iou => iou.amountCents));
      return t('orders.iousWait', {count: waiting.length, amount});
    }
    if (!latest?.rejectReason) return null;
    return t('orders.iouRejected', {
      amount: money(latest.amountCents),
      reason: latest.rejectReason,
    });
  }

  return (
    <Notice
      tone="bad"
      icon="credit-card-off"
      title={t('problems.overCredit', {overCents: money(overCents)})}
      detail={[figures, iouNews()].filter(Boolean).join('\n')}>
      <ButtonRow>
        {creditWays(customerId, overCents, go).map(({label, onPress}) => (
          <Button key={label} compact variant="soft" label={t(label)} onPress={onPress} />
        ))}
      </ButtonRow>
      {waiting.length > 0 && (
        <Button variant="plain" icon="sync" label={t('orders.checkDecision')} onPress={onRefresh} />
      )}
    </Notice>
  );
}
