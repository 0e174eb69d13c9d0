import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyValue, ListRow, RowGroup, SectionTitle} from '../../components';
import {useTable} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {DueLine} from '../sales/orders/DueLine';
import {TakenOffNotice} from '../sales/orders/TakenOffNotice';
import {iconOf, useProductWords} from '../shared/useProductWords';
import {useAsTaken, useToCollect} from './useAsTaken';
import {type DeliveryProps} from './WithDelivery';

/** An order's lines as they are carried: in cases. */
export function Goods({order: brought, delivery}: DeliveryProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const words = useProductWords();
  const products = useTable('products');
  const order = useAsTaken(brought, delivery);
  const dueCents = useToCollect(brought, delivery);
  return (
    <>
      <SectionTitle title={t('orders.goods')} />
      <RowGroup>
        {order.lines.map(({productId, qty, caseSize}) => {
          const product = products[productId];
          return (
            product && (
              <ListRow
                key={productId}
                icon={iconOf(product)}
                title={product.name}
                detail={words.packing(product)}
                trailing={words.cases(qty, product, caseSize)}
              />
            )
          );
        })}
        <KeyValue label={t('orders.total')} value={format.money(order.totalCents)} />
        {order.status !== 'cancelled' && <DueLine order={order} dueCents={dueCents} />}
      </RowGroup>
      <TakenOffNotice order={order} />
    </>
  );
}
