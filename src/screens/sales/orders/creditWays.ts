import type {Go} from '../../../navigation/useGo';
import type {WayOut} from '../../settings/ItemWording';

export function creditWays(customerId: string, overCents: number, go: Go): WayOut[] {
  const initial = {customerId, amountCents: overCents};
  return [
    {label: 'money.takePayment', onPress: () => go.to('PaymentForm', {initial})},
    {label: 'money.applyForIou', onPress: () => go.to('IouForm', {initial})},
  ];
}
