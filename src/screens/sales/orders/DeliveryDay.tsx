import type {Order} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components';
import {useToday} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';

/** The day that an open order names, if it names one. */
export function DeliveryDay({order: {deliverOn, finishedAt}}: {order: Order}): ReactElement | null {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  if (!deliverOn || finishedAt) return null;
  const isLate = deliverOn < today;
  return (
    <Text variant="detailStrong" tone={isLate ? 'bad' : 'accent'}>
      {t(isLate ? 'deliveries.day.late' : 'deliveries.day.named', {
        day: `${format.weekday(deliverOn)} ${format.day(deliverOn)}`,
      })}
    </Text>
  );
}
