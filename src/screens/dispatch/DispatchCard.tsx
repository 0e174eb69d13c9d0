import {balanceOf, levelOf, unsignedOf} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Divider, Row, Text} from '../../components';
import type {Outgoing} from '../../features/deliveries';
import {useGo} from '../../hooks/useGo';
import {useName, useRow, useTable} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {OutgoingRow} from '../deliveries/OutgoingRow';

export function DispatchCard({id, order, delivery}: Outgoing): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const account = useRow('customerAccounts', order.customerId);
  const driver = useName('members', delivery?.driverId);
  const warehouse = useName('warehouses', order.warehouseId);
  const stock = useTable('stock');
  const products = useTable('products');
  const short = (delivery ? [] : order.lines)
    .map(({productId}) => ({productId, ...levelOf(stock, order.warehouseId, productId)}))
    .filter(level => level.qty < level.reserved);

  return (
    <Card onPress={() => (delivery ? go.to('Delivery', {id}) : go.to('Picking', {orderId: id}))}>
      <OutgoingRow order={order} delivery={delivery} />
      {!!delivery?.failureReason && (
        <Text variant="detailStrong" tone="bad">
          {delivery.failureReason}
        </Text>
      )}
      {short.map(({productId, qty, reserved}) => (
        <Text key={productId} variant="detailStrong" tone="bad">
          {t('deliveries.shortOnShelf', {
            product: products[productId]?.name,
            count: reserved - qty,
            qty,
            reserved,
          })}
        </Text>
      ))}
      {!delivery && account && (
        <Text variant="detail" tone="text">
          {t(balanceOf(account) < 0 ? 'deliveries.credit.ahead' : 'deliveries.credit.owes', {
            balance: format.money(Math.abs(balanceOf(account))),
            unsigned: format.money(unsignedOf(account)),
          })}
        </Text>
      )}
      <Divider />
      <Row justify="space-between" wrap gap={0}>
        <Text variant="detail">{driver || warehouse}</Text>
        <Text variant="detail">
          {t(delivery ? 'deliveries.leftAgo' : 'deliveries.orderedAgo', {
            ago: format.ago((delivery ?? order).createdAt),
          })}
        </Text>
      </Row>
    </Card>
  );
}
