import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Notice, Toggle} from '../../../components';
import {useGo} from '../../../hooks/useGo';
import {useRow} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';
import {MethodChoice} from '../money/MethodChoice';
import type {SaleInHand} from './useSale';

export function PaidNow({sale}: {sale: SaleInHand}): ReactElement {
  const {t} = useTranslation();
  const {money} = useFormat();
  const go = useGo();
  const {paidNow, paymentId} = sale.draft;
  const taken = useRow('payments', paymentId);

  if (sale.isPaid) {
    return (
      <Notice
        tone="good"
        title={t('orders.alreadyPaid')}
        detail={taken && `${money(taken.amountCents)} · ${t(`money.methods.${taken.method}`)}`}
        onPress={() => go.to('Payment', {id: paymentId})}
      />
    );
  }
  if (sale.dueCents === 0) return <Notice tone="good" title={t('orders.nothingToCollect')} />;
  return (
    <Card>
      <Toggle
        icon="cash"
        label={t('orders.paidNow')}
        hint={t('orders.paidNowText', {amount: money(sale.dueCents)})}
        value={paidNow !== null}
        onChange={isOn => sale.change({paidNow: isOn ? 'cash' : null})}
      />
      {paidNow && (
        <MethodChoice value={paidNow} onChange={method => sale.change({paidNow: method})} />
      )}
    </Card>
  );
}
