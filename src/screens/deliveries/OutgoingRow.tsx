import {isLocked, isStranded, type Delivery, type Member, type Order} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, ListRow} from '../../components';
import {useName, useRow, useTable} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {unbroken} from '../../utils/unbroken';
import {useProductWords} from '../shared/useProductWords';

type Props = {
  /** The phone no longer keeps the order of an old delivery. */
  order: Order | undefined;
  /** An order has none until it is picked. */
  delivery: Delivery | undefined;
  /** Names the amount that the store signs for, in place of the number. */
  isBeingSigned?: boolean;
  leading?: ReactElement;
  onPress?(): void;
};

const tones = {
  toPick: 'warning',
  assigned: 'accent',
  toSign: 'accent',
  code_sent: 'accent',
  photo_pending: 'warning',
  photoRejected: 'bad',
  failed: 'bad',
  locked: 'bad',
  stranded: 'bad',
  signed: 'good',
  cancelled: 'quiet',
} as const;

function standingOf({order, delivery}: Props, driver: Member | undefined): keyof typeof tones {
  if (!delivery) return 'toPick';
  if (isStranded(delivery, driver)) return 'stranded';
  if (isLocked(delivery)) return 'locked';
  if (delivery.status !== 'assigned') return delivery.status;
  if (delivery.failureReason) return 'failed';
  if (delivery.rejectReason) return 'photoRejected';
  return order?.mode === 'van' ? 'toSign' : 'assigned';
}

/** An order on its way to a store. */
export function OutgoingRow({
  order,
  delivery,
  isBeingSigned,
  leading,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const words = useProductWords();
  const products = useTable('products');
  const standing = standingOf({order, delivery}, useRow('members', delivery?.driverId));
  const number = order?.number ?? t('sync.waitingToSend');
  const details = [
    order && (isBeingSigned ? format.money(order.totalCents) : number),
    delivery?.finishedAt
      ? format.dateTime(delivery.finishedAt)
      : order && words.total(order.lines, products),
  ];
  return (
    <ListRow
      icon="store"
      leading={leading}
      tone={tones[standing]}
      title={useName('customers', (order ?? delivery)?.customerId)}
      detail={details.flatMap(text => (text ? unbroken(text) : [])).join(' · ')}
      trailing={<Badge tone={tones[standing]} label={t(`deliveries.standings.${standing}`)} />}
      onPress={onPress}
    />
  );
}
