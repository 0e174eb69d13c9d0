import {openDeliveriesOn, qtyByProduct} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyValue, Notice, RowGroup, Sheet, Text} from '../../../components';
import {useRow, useTable} from '../../../hooks/workspace';
import {useProductWords} from '../useProductWords';

/** The goods on a van that belong to open deliveries, and so to no stock. */
export function DeliveriesApart({placeId}: {placeId: string}): ReactElement | null {
  const {t} = useTranslation();
  const words = useProductWords();
  const [isListing, setListing] = useState(false);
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
  return (
    <>
      <Notice icon="truck-delivery" title={t('vans.apart')} onPress={() => setListing(true)} />
      {isListing && (
        <Sheet title={t('vans.apart')} onClose={() => setListing(false)}>
          <Text tone="quiet">{t('vans.apartText')}</Text>
          <RowGroup>
            {[...goods].map(([id, qty]) => (
              <KeyValue
                key={id}
                label={products[id]?.name ?? ''}
                value={words.cases(qty, products[id])}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
