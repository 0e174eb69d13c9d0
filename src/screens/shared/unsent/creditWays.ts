import type {Go} from '../../../hooks/useGo';
import type {WayOut} from './ItemWording';

export function creditWays(customerId: string, overCents: number, go: Go): WayOut[] {
  const initial = {customerId, amountCents: overCents};
  return [
    {label: 'money.takePayment', onPress: () => go.to('PaymentForm', {initial})},
    {label: 'money.applyForIou', onPress: () => go.to('IouForm', {initial})},
  ];
}
