import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DateField, KeyValue} from '../../../components';
import {useFixedWarehouses} from '../../../hooks/useFixedWarehouses';
import {useName, useRow, useToday} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';
import {FixedWarehouseChoice} from '../../shared/goods/FixedWarehouseChoice';
import {AccountCard} from '../money/AccountCard';
import {CreditBlock} from './CreditBlock';
import {EmptyVanNotice} from './EmptyVanNotice';
import {PaidNow} from './PaidNow';
import {RepeatOrder} from './RepeatOrder';
import {TotalsCard} from './TotalsCard';
import type {SaleInHand} from './useSale';

/** Everything under the lines of a new order. */
export function Checkout({sale}: {sale: SaleInHand}): ReactElement {
  const {t} = useTranslation();
  const {money} = useFormat();
  const {customerId, lines, deliverOn} = sale.draft;
  const today = useToday();
  const priceList = useName('priceLists', useRow('customers', customerId)?.priceListId);
  const aheadCents = sale.totalCents - sale.dueCents;
  const isBlocked = sale.overCents > 0;
  const hasChoice = useFixedWarehouses().length > 1 && sale.from.type === 'fixed';
  return (
    <>
      {sale.from.type === 'van' && <EmptyVanNotice vanId={sale.from.id} />}
      {isBlocked && <CreditBlock customerId={customerId} overCents={sale.overCents} />}
      {lines.length > 0 ? (
        <TotalsCard totals={sale}>
          {!!priceList && <KeyValue label={t('catalogue.priceLists.one')} value={priceList} />}
          {aheadCents > 0 && (
            <KeyValue label={t('orders.covered')} value={money(aheadCents)} tone="good" />
          )}
        </TotalsCard>
      ) : (
        <RepeatOrder customerId={customerId} onRepeat={last => sale.change({lines: last})} />
      )}
      {lines.length > 0 && <PaidNow sale={sale} />}
      {!isBlocked && <AccountCard customerId={customerId} />}
      {sale.from.type === 'fixed' && lines.length > 0 && (
        <DateField
          clearable
          label={t('deliveries.day.title')}
          hint={t('deliveries.day.hint')}
          error={deliverOn && deliverOn < today ? t('problems.deliveryDayPast') : null}
          value={deliverOn}
          onChange={day => sale.change({deliverOn: day})}
        />
      )}
      {hasChoice && (
        <FixedWarehouseChoice
          label={t('stock.warehouse')}
          value={sale.from.id}
          onChange={warehouseId => sale.change({warehouseId})}
        />
      )}
    </>
  );
}
