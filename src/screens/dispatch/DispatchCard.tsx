import {balanceOf, levelOf, unsignedOf} from '@draybook/domain';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, Divider, Icon, Row, Text, Touchable} from '../../components';
import type {Outgoing} from '../../features/deliveries';
import {useMinute} from '../../hooks/useClock';
import {useName, useRow, useTable} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {OutgoingRow} from '../deliveries/OutgoingRow';
import {DeliveryDay} from '../sales/orders/DeliveryDay';

type Props = {
  outgoing: Outgoing;
  /** Given while orders are being selected. */
  isTicked?: boolean;
  onPress(outgoing: Outgoing): void;
};

export const DispatchCard = memo(function DispatchCard({
  outgoing,
  isTicked,
  onPress,
}: Props): ReactElement {
  const {order, delivery} = outgoing;
  const {t} = useTranslation();
  const format = useFormat();
  const now = useMinute();
  const account = useRow('customerAccounts', order.customerId);
  const driver = useName('members', delivery?.driverId);
  const warehouse = useName('warehouses', order.warehouseId);
  const stock = useTable('stock');
  const products = useTable('products');
  const short = (delivery ? [] : order.lines)
    .map(({productId}) => ({productId, ...levelOf(stock, order.warehouseId, productId)}))
    .filter(level => level.qty < level.reserved);

  const box =
    isTicked === undefined ? undefined : (
      <Icon
        name={isTicked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        tone={isTicked ? 'accent' : 'quiet'}
      />
    );

  return (
    <Touchable
      role={box ? 'checkbox' : 'button'}
      aria-checked={isTicked}
      onPress={() => onPress(outgoing)}>
      <Card tone={isTicked ? 'accent' : undefined}>
        <OutgoingRow order={order} delivery={delivery} leading={box} />
        {order.deliverOn && <DeliveryDay day={order.deliverOn} />}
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
        <Row justify="space-between" wrap style={styles.foot}>
          <Text variant="detail">{driver || warehouse}</Text>
          <Text variant="detail">
            {t(delivery ? 'deliveries.leftAgo' : 'deliveries.orderedAgo', {
              ago: format.ago((delivery ?? order).createdAt, now),
            })}
          </Text>
        </Row>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({foot: {rowGap: 0}});
