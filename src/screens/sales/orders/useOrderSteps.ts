import {warehouseRoles, type Order} from '@draybook/domain';
import {useTranslation} from 'react-i18next';
import type {Action, MenuAction} from '../../../components';
import {useGo} from '../../../hooks/useGo';
import {useMay, useRole, useWorkspace} from '../../../hooks/workspace';
import {useDueOn} from './useDueOn';

/** What the order needs next, if this person can do it, and their other ways on from it. */
export function useOrderSteps(order: Order): {next: Action; others: MenuAction[]} {
  const {t} = useTranslation();
  const go = useGo();
  const {id, customerId, status, driverId} = order;
  const {userId} = useWorkspace();
  const isInWarehouse = warehouseRoles.includes(useRole());
  const mayCollect = useMay('payment');
  const amountCents = useDueOn(order);

  const pick: MenuAction = {
    icon: 'clipboard-check',
    label: t('orders.pick'),
    onPress: () => go.to('Picking', {orderId: id}),
  };
  const deliver: MenuAction = {
    icon: 'truck-delivery',
    label: t('deliveries.delivery'),
    onPress: () => go.to('Delivery', {id}),
  };
  const collect: MenuAction = {
    icon: 'cash',
    label: t('money.takePayment'),
    onPress: () => go.to('PaymentForm', {initial: {customerId, amountCents, orderIds: [id]}}),
  };

  const steps: MenuAction[] = [];
  if (status === 'submitted' && isInWarehouse) steps.push(pick);
  if (driverId && (isInWarehouse || driverId === userId)) steps.push(deliver);
  if (amountCents > 0 && mayCollect) steps.push(collect);

  const due = {submitted: pick, delivering: deliver, signed: collect, cancelled: null}[status];
  return {
    next: steps.find(step => step === due) ?? {label: t('kit.done'), onPress: go.back},
    others: steps.filter(step => step !== due),
  };
}
