import {caseSizeOf, sumOf, type Delivery, type Order} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, ListRow} from '../../components';
import {useName, useTable} from '../../features/hooks';
import {useFormat} from '../../i18n/FormatContext';
import {sharedUnitOf, useProductWords} from '../shared/useProductWords';

const tones = {
  toPick: 'warning',
  assigned: 'accent',
  code_sent: 'accent',
  photo_pending: 'warning',
  photoRejected: 'bad',
  failed: 'bad',
  signed: 'good',
  cancelled: 'quiet',
} as const;

function standingOf(delivery: Delivery | undefined): keyof typeof tones {
  if (!delivery) return 'toPick';
  if (delivery.status !== 'assigned') return delivery.status;
  if (delivery.failureReason) return 'failed';
  return delivery.rejectReason ? 'photoRejected' : 'assigned';
}

/** What there is to carry, such as "14 cases + 6". */
function useLoadText(): (order: Order) => string {
  const {t} = useTranslation();
  const words = useProductWords();
  const products = useTable('products');

  return ({lines}) => {
    const parts = lines.map(({productId, qty}) => {
      const product = products[productId];
      const size = product && caseSizeOf(product);
      return size ? {cases: Math.floor(qty / size), loose: qty % size} : {cases: 0, loose: qty};
    });
    const [cases, loose] = [sumOf(parts, part => part.cases), sumOf(parts, part => part.loose)];
    if (cases === 0) return words.units(loose, sharedUnitOf(lines, products));
    return [t('catalogue.cases', {count: cases}), loose].filter(Boolean).join(' + ');
  };
}

type Props = {
  /** The phone no longer keeps the order of an old delivery. */
  order: Order | undefined;
  /** An order has none until it is picked. */
  delivery: Delivery | undefined;
  onPress?(): void;
};

/** An order on its way to a store. */
export function OutgoingRow({order, delivery, onPress}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const loadOf = useLoadText();
  const standing = standingOf(delivery);
  const details = [
    order && (order.number ?? t('sync.waitingToSend')),
    delivery?.finishedAt ? format.dateTime(delivery.finishedAt) : order && loadOf(order),
  ];
  return (
    <ListRow
      icon="store"
      tone={tones[standing]}
      title={useName('customers', (order ?? delivery)?.customerId)}
      detail={details.filter(Boolean).join(' · ')}
      trailing={<Badge tone={tones[standing]} label={t(`deliveries.standings.${standing}`)} />}
      onPress={onPress}
    />
  );
}
