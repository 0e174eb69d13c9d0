import {sumOf, unpaidOrdersOf, usualIouOf, type PaymentPayload} from '@draybook/domain';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MoneyField, useField} from '../../../components';
import {selectBooks} from '../../../features/books';
import {useCommandForm} from '../../../hooks/useCommandForm';
import {useGo} from '../../../hooks/useGo';
import {useRow, useToday, useWorkspace} from '../../../hooks/workspace';
import {CustomerChoice} from '../../shared/CustomerChoice';
import {FormPage} from '../../shared/FormPage';
import {AccountCard} from './AccountCard';
import {InvoiceChoice} from './InvoiceChoice';
import {IouChoice} from './IouChoice';
import {MethodChoice} from './MethodChoice';
import {useBalanceAfter} from './useBalanceAfter';

export function PaymentForm({initial}: {initial?: Partial<PaymentPayload>}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const {store} = useWorkspace();
  const today = useToday();
  const usualIouIdOf = (customerId = ''): string | null =>
    usualIouOf(selectBooks(store.getState()), customerId, today)?.id ?? null;
  const form = useCommandForm(
    'payment',
    {method: 'cash', orderIds: [], iouId: usualIouIdOf(initial?.customerId), ...initial},
    ({id}) => go.instead('Payment', {id}),
  );
  const customer = useField(form.control, 'customerId');
  const amount = useField(form.control, 'amountCents');
  const ticked = useField(form.control, 'orderIds');
  const iou = useField(form.control, 'iouId');
  const account = useRow('customerAccounts', customer.value);
  const unpaid = account ? unpaidOrdersOf(account) : [];
  const awaitedId = account?.unsigned.find(({orderId}) => ticked.value.includes(orderId))?.orderId;

  // The payment may reach the server before a ticked order does, and then has to wait for it.
  const {setValue} = form;
  useEffect(() => setValue('forOrderId', awaitedId), [setValue, awaitedId]);

  function totalOf(orderIds: string[]): number {
    const chosen = unpaid.filter(order => orderIds.includes(order.orderId));
    return sumOf(chosen, order => order.dueCents);
  }

  /** The amount follows the ticks until a different one is typed. */
  function tick(orderIds: string[]): void {
    const follows = !amount.value || amount.value === totalOf(ticked.value);
    if (follows) amount.onChange(totalOf(orderIds) || null);
    ticked.onChange(orderIds);
  }

  function chooseCustomer(customerId: string): void {
    if (customerId === customer.value) return;
    customer.onChange(customerId);
    tick([]);
    iou.onChange(usualIouIdOf(customerId));
  }

  return (
    <FormPage
      title={t('money.takePayment')}
      form={form}
      saveLabel={t('money.confirmPayment')}
      summary={useBalanceAfter(customer.value, -(amount.value ?? 0))}>
      <CustomerChoice {...customer} onChange={chooseCustomer} />
      <MoneyField label={t('money.amount')} {...amount} />
      <MethodChoice {...useField(form.control, 'method')} />
      {account && (
        <>
          <IouChoice customerId={account.id} {...iou} />
          <InvoiceChoice unpaid={unpaid} value={ticked.value} onChange={tick} />
          <AccountCard customerId={account.id} />
        </>
      )}
    </FormPage>
  );
}
