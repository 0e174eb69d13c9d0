import type {Order} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import {Button, Footer} from '../../components';
import {useGo} from '../../hooks/useGo';

type Props = {orders: Order[]; isSelecting: boolean; onSelecting(isSelecting: boolean): void};

/** Starts one pick list for these orders. */
export function TogetherFooter({orders, isSelecting, onSelecting}: Props): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const isSpread = new Set(orders.map(order => order.warehouseId)).size > 1;

  function pick(): void {
    onSelecting(false);
    go.to('PickList', {id: newId(), orderIds: orders.map(order => order.id)});
  }

  return (
    <Footer reason={isSpread ? t('deliveries.together.oneWarehouse') : null}>
      <Button
        variant="soft"
        label={t(isSelecting ? 'kit.cancel' : 'deliveries.together.select')}
        onPress={() => onSelecting(!isSelecting)}
      />
      <Button
        leadsOn
        label={t('deliveries.together.pick', {count: orders.length})}
        disabled={isSpread || orders.length === 0}
        onPress={pick}
      />
    </Footer>
  );
}
