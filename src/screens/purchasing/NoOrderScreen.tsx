import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Footer, Notice, Page} from '../../components';
import {useGo} from '../../hooks/useGo';
import {FixedWarehouseChoice} from '../shared/goods/FixedWarehouseChoice';
import {ScreenHeader} from '../shared/ScreenHeader';
import {SupplierChoice} from './SupplierChoice';
import {useUsualParties} from './useUsualParties';

/** Starts the count of a truck that came without an order. */
export function NoOrderScreen(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const usual = useUsualParties();
  const [supplierId, setSupplierId] = useState(usual.supplierId ?? '');
  const [warehouseId, setWarehouseId] = useState(usual.warehouseId ?? '');
  const isReady = !!supplierId && !!warehouseId;
  return (
    <Page
      header={<ScreenHeader title={t('purchasing.deliveryWithoutOrder')} />}
      footer={
        <Footer reason={isReady ? null : t('purchasing.chooseParties')}>
          <Button
            icon="barcode-scan"
            label={t('purchasing.startCounting')}
            disabled={!isReady}
            onPress={() =>
              go.instead('ArrivalCount', {purchaseOrderId: null, supplierId, warehouseId})
            }
          />
        </Footer>
      }>
      <Notice
        icon="truck-alert"
        title={t('purchasing.unexpectedTruck')}
        detail={t('purchasing.unexpectedTruckText')}
      />
      <SupplierChoice value={supplierId} onChange={setSupplierId} />
      <FixedWarehouseChoice
        label={t('stock.warehouse')}
        value={warehouseId}
        onChange={setWarehouseId}
      />
    </Page>
  );
}
