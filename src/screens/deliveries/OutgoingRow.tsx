import type {Delivery, Order} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, ListRow} from '../../components';
import {useName} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {useLoadText} from './useLoadText';

type Props = {
  /** The phone no longer keeps the order of an old delivery. */
  order: Order | undefined;
  /** An order has none until it is picked. */
  delivery: Delivery | undefined;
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
  signed: 'good',
  cancelled: 'quiet',
} as const;

function standingOf({order, delivery}: Props): keyof typeof tones {
  if (!delivery) return 'toPick';
  if (delivery.status !== 'assigned') return delivery.status;
  if (delivery.failureReason) return 'failed';
  if (delivery.rejectReason) return 'photoRejected';
  return order?.mode === 'van' ? 'toSign' : 'assigned';
}

const unbroken = (text: string): string => text.replace(/ /g, '\u00a0');

/** An order on its way to a store. */
export function OutgoingRow({order, delivery, onPress}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const loadOf = useLoadText();
  const standing = standingOf({order, delivery});
  const details = [
    order && (order.number ?? t('sync.waitingToSend')),
    delivery?.finishedAt ? format.dateTime(delivery.finishedAt) : order && loadOf(order),
  ];
  return (
    <ListRow
      icon="store"
      tone={tones[standing]}
      title={useName('customers', (order ?? delivery)?.customerId)}
      detail={details.flatMap(text => (text ? unbroken(text) : [])).join(' · ')}
      trailing={<Badge tone={tones[standing]} label={t(`deliveries.standings.${standing}`)} />}
      onPress={onPress}
    />
  );
}
