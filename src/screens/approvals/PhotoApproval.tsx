import type {Delivery} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, RowGroup, SectionTitle, Text} from '../../components';
import {useTable} from '../../features/hooks';
import {useRecord} from '../../features/useRecord';
import {OrderRow} from '../sales/orders/OrderRow';
import {Photo} from '../shared/photos/Photo';
import {useProductWords} from '../shared/useProductWords';
import {DecisionPage} from './DecisionPage';

export function PhotoApproval({delivery}: {delivery: Delivery}): ReactElement {
  const {t} = useTranslation();
  const words = useProductWords();
  const products = useTable('products');
  const {orderId, customerId, photoId, status} = delivery;
  const order = useRecord('orders', orderId).row;

  return (
    <DecisionPage
      kind="deliveries"
      row={delivery}
      customerId={customerId}
      title={t('deliveries.photoSignOff')}
      subtitle={order?.number ?? undefined}>
      {photoId && <Photo id={photoId} label={t('photos.photo')} />}
      {status === 'photo_pending' && (
        <Text variant="detail" align="center">
          {t('approvals.photoDecides')}
        </Text>
      )}
      {order && (
        <>
          <SectionTitle title={t('approvals.order')} />
          <RowGroup>
            <OrderRow order={order} />
            {order.lines.map(({productId, qty}) => {
              const product = products[productId];
              return (
                product && (
                  <ListRow
                    key={productId}
                    title={product.name}
                    trailing={words.cases(qty, product)}
                  />
                )
              );
            })}
          </RowGroup>
        </>
      )}
    </DecisionPage>
  );
}
