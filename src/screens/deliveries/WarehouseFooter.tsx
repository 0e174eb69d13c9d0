import type {Order} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Footer} from '../../components';
import {useGo} from '../../hooks/useGo';
import {CancelOrderSheet} from '../sales/orders/CancelOrderSheet';
import {DriverSheet} from './DriverSheet';

/** What the warehouse can do about an order that has left. */
export function WarehouseFooter({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const [sheet, setSheet] = useState<'cancel' | 'driver' | null>(null);
  const close = (): void => setSheet(null);
  return (
    <>
      <Footer>
        <Button
          variant="soft"
          label={t('deliveries.cancelOrder')}
          onPress={() => setSheet('cancel')}
        />
        {order.mode === 'normal' && (
          <Button label={t('deliveries.reassign')} onPress={() => setSheet('driver')} />
        )}
      </Footer>
      {sheet === 'cancel' && <CancelOrderSheet orderId={order.id} onClose={close} />}
      {sheet === 'driver' && <DriverSheet loads={[{order}]} onSent={go.back} onClose={close} />}
    </>
  );
}
