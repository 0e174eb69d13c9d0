import type {OrderStatus} from '@draybook/domain';
import type {Tone} from '../../../theme';

export const orderTones: Record<OrderStatus, Tone> = {
  submitted: 'accent',
  delivering: 'warning',
  signed: 'good',
  cancelled: 'quiet',
};
