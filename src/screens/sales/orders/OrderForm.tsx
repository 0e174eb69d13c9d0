import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, Page} from '../../../components';
import {useFixedWarehouses} from '../../../hooks/useFixedWarehouses';
import {useGo} from '../../../hooks/useGo';
import {useMay, useMyVan, useRole} from '../../../hooks/workspace';
import type {OrderFormParams} from '../../../params/sales';
import {ScreenHeader} from '../../shared/ScreenHeader';
import {WithRecord} from '../../shared/WithRecord';
import {ChooseBuyer} from './ChooseBuyer';
import {OrderEditor} from './OrderEditor';

/** Finds out where the goods come from and who buys them, and then opens the editor. */
export function OrderForm({customerId, refused}: OrderFormParams): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const isDriver = useRole() === 'driver';
  const van = useMyVan();
  const [warehouse] = useFixedWarehouses();
  const mayAddWarehouse = useMay('warehouse');
  const usual = isDriver ? van : warehouse;
  const title = t(isDriver ? 'orders.vanSale' : 'orders.newOrder');

  function cannotSell(why: ComponentProps<typeof EmptyState>): ReactElement {
    return (
      <Page scroll={false} header={<ScreenHeader title={title} />}>
        <EmptyState {...why} />
      </Page>
    );
  }

  if (isDriver && !van) {
    return cannotSell({icon: 'truck-alert', title: t('orders.noVan'), text: t('orders.noVanText')});
  }
  if (!usual) {
    const next = mayAddWarehouse
      ? {
          text: t('stock.noWarehousesText'),
          action: {
            icon: 'plus' as const,
            label: t('stock.newWarehouse'),
            onPress: (): void => go.to('WarehouseForm', {}),
          },
        }
      : {text: t('stock.managerAddsWarehouses')};
    return cannotSell({icon: 'warehouse', title: t('orders.noWarehouse'), ...next});
  }
  if (!customerId) return <ChooseBuyer title={title} />;
  return (
    <WithRecord table="customers" id={customerId}>
      {({name, status}) =>
        status === 'approved' ? (
          <OrderEditor
            title={refused ? t('orders.fixOrder') : title}
            start={{customerId, usual, refused}}
          />
        ) : (
          cannotSell({icon: 'store-clock', title: t('problems.customerNotApproved', {name})})
        )
      }
    </WithRecord>
  );
}
