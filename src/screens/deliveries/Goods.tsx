import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyValue, ListRow, RowGroup, SectionTitle} from '../../components';
import {useTable} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {DueLine} from '../sales/orders/DueLine';
import {TakenOffNotice} from '../sales/orders/TakenOffNotice';
import {iconOf, useProductWords} from '../shared/useProductWords';
import {useAsTaken} from './useAsTaken';
import {type DeliveryProps} from './WithDelivery';

/** An order's lines as they are carried: in cases. */
export function Goods({order: brought, delivery}: DeliveryProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const words = useProductWords();
  const products = useTable('products');
  const order = useAsTaken(brought, delivery);
  return (
    <>
      <SectionTitle title={t('orders.goods')} />
      <RowGroup>
        {order.lines.map(({productId, qty}) => {
          const product = products[productId];
          return (
            product && (
              <ListRow
                key={productId}
                icon={iconOf(product)}
                title={product.name}
                detail={words.packing(product)}
                trailing={words.cases(qty, product)}
              />
            )
          );
        })}
        <KeyValue label={t('orders.total')} value={format.money(order.totalCents)} />
        {order === brought && order.status !== 'cancelled' && <DueLine order={order} />}
      </RowGroup>
      <TakenOffNotice order={order} />
    </>
  );
}
