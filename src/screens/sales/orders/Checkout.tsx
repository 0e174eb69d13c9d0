import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyValue} from '../../../components';
import {useFixedWarehouses} from '../../../hooks/useFixedWarehouses';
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
  const {customerId, lines} = sale.draft;
  const aheadCents = sale.totalCents - sale.dueCents;
  const hasChoice = useFixedWarehouses().length > 1 && sale.from.type === 'fixed';
  return (
    <>
      {sale.from.type === 'van' && <EmptyVanNotice vanId={sale.from.id} />}
      {lines.length > 0 ? (
        <TotalsCard totals={sale}>
          {aheadCents > 0 && (
            <KeyValue label={t('orders.covered')} value={money(aheadCents)} tone="good" />
          )}
        </TotalsCard>
      ) : (
        <RepeatOrder customerId={customerId} onRepeat={last => sale.change({lines: last})} />
      )}
      {sale.overCents > 0 && <CreditBlock customerId={customerId} overCents={sale.overCents} />}
      {lines.length > 0 && <PaidNow sale={sale} />}
      <AccountCard customerId={customerId} />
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
