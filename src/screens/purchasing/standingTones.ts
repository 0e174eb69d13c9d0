import type {PurchaseOrderStanding} from '@draybook/domain';
import type {Tone} from '../../theme';

export const standingTones: Record<PurchaseOrderStanding, Tone> = {
  open: 'accent',
  partial: 'warning',
  received: 'good',
  closed: 'quiet',
  cancelled: 'quiet',
};
