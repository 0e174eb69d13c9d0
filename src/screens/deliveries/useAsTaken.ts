import {leavesSomeOf, orderWithLess, type Delivery, type Order} from '@draybook/domain';
import {useDueOn} from '../sales/orders/useDueOn';
import {useNotTaken} from './signOff/useNotTaken';

/** The order as the store takes it, also before that is signed for. */
export function useAsTaken(order: Order, {finishedAt}: Delivery): Order {
  const {notTaken} = useNotTaken(order.id);
  return finishedAt || !leavesSomeOf(order, notTaken) ? order : orderWithLess(order, notTaken);
}

export function useToCollect(order: Order, delivery: Delivery): number {
  const offCents = order.totalCents - useAsTaken(order, delivery).totalCents;
  return Math.max(0, useDueOn(order) - offCents);
}
