import {openDeliveriesOn, qtyByProduct} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyValue, Notice} from '../../../components';
import {useRow, useTable} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';

type Props = {placeId: string; /** Without the list of products. */ isBrief?: boolean};

/** The goods on a van that belong to open deliveries, and so to no stock. */
export function DeliveriesApart({placeId, isBrief = false}: Props): ReactElement | null {
  const {t} = useTranslation();
  const format = useFormat();
  const products = useTable('products');
  const orders = useTable('orders');
  const driverId = useRow('warehouses', placeId)?.driverId ?? null;
  const open = openDeliveriesOn({deliveries: useTable('deliveries')}, {driverId});
  const goods = qtyByProduct(
    open.flatMap(({status, notTaken, orderId}): {productId: string; qty: number}[] =>
      status === 'photo_pending' ? notTaken : (orders[orderId]?.lines ?? []),
    ),
  );
  if (goods.size === 0) return null;
  if (isBrief) return <Notice icon="truck-delivery" title={t('vans.apart')} />;
  return (
    <Notice icon="truck-delivery" title={t('vans.apart')} detail={t('vans.apartText')}>
      {[...goods].map(([id, qty]) => (
        <KeyValue key={id} label={products[id]?.name ?? ''} value={format.number(qty)} />
      ))}
    </Notice>
  );
}
