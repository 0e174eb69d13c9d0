import {dueOf, type Product} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, RowGroup, SectionTitle} from '../../components';
import {selectAwaitedOrders} from '../../features/purchasing';
import {useGo} from '../../hooks/useGo';
import {useAppSelector, useTable} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {useProductWords} from '../shared/useProductWords';

/** The purchase orders that have yet to bring a product. */
export function DueOnOrders({product}: {product: Product}): ReactElement | null {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const words = useProductWords();
  const suppliers = useTable('suppliers');
  const warehouses = useTable('warehouses');
  const due = useAppSelector(selectAwaitedOrders).flatMap(order =>
    order.lines
      .filter(line => line.productId === product.id && dueOf(line) > 0)
      .map(line => ({order, line})),
  );

  if (due.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('buying.stillDue')} />
      <RowGroup>
        {due.map(({order, line}) => (
          <ListRow
            key={order.id}
            icon="truck-delivery"
            title={`${order.number ?? t('sync.waitingToSend')} · ${suppliers[order.supplierId]?.name}`}
            detail={[
              words.cases(dueOf(line), product, line.caseSize),
              warehouses[order.warehouseId]?.name,
              t('purchasing.dueOn', {day: format.day(order.expectedOn)}),
            ].join(' · ')}
            trailing={format.number(dueOf(line))}
            onPress={() => go.to('PurchaseOrder', {id: order.id})}
          />
        ))}
      </RowGroup>
    </>
  );
}
