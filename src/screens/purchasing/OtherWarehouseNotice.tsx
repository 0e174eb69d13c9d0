import type {PurchaseOrder} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import {useName} from '../../hooks/workspace';
import {FixedWarehouseChoice} from '../shared/goods/FixedWarehouseChoice';

type Props = {order: PurchaseOrder; value: string; onChange(warehouseId: string): void};

/** Asks where the goods are, when the order names another warehouse than the count began in. */
export function OtherWarehouseNotice({order, ...choice}: Props): ReactElement {
  const {t} = useTranslation();
  const warehouse = useName('warehouses', order.warehouseId);
  return (
    <Notice tone="warning" icon="warehouse" title={t('purchasing.orderIsFor', {warehouse})}>
      <FixedWarehouseChoice label={t('purchasing.goodsAreAt')} {...choice} />
    </Notice>
  );
}
