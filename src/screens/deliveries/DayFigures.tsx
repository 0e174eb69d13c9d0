import {isActive, sumOf, type Delivery} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Figures, ProgressBar} from '../../components';
import {useTable, useToday} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';

/** How far the driver's day has come. A driver's phone holds nobody else's deliveries. */
export function DayFigures(): ReactElement | null {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const orders = useTable('orders');
  const deliveries = Object.values(useTable('deliveries'));
  const onBoard = deliveries.filter(isActive);
  const handedOver = deliveries.filter(({status, photoAt, signedAt}) => {
    const at = status === 'photo_pending' ? photoAt : signedAt;
    return at && format.dayOf(at) === today;
  });
  const [done, total] = [handedOver.length, handedOver.length + onBoard.length];
  if (total === 0) return null;

  const worthOf = (some: Delivery[]): string =>
    format.wholeMoney(sumOf(some, ({orderId}) => orders[orderId]?.totalCents ?? 0));
  return (
    <Figures
      figures={[
        {label: t('shell.today'), value: t('deliveries.doneOf', {done, total})},
        {label: t('deliveries.onBoard'), value: worthOf(onBoard), tone: 'accent'},
        {label: t('deliveries.delivered'), value: worthOf(handedOver), tone: 'good'},
      ]}>
      <ProgressBar total={total} segments={[{value: done, tone: 'good'}]} />
    </Figures>
  );
}
