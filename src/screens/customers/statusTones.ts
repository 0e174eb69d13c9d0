import type {CustomerStatus} from '@draybook/domain';
import type {StopStatus} from '../../hooks/useTodaysRoute';
import type {Tone} from '../../theme';

export const statusTones: Record<CustomerStatus | StopStatus | 'archived', Tone> = {
  approved: 'good',
  pending: 'warning',
  rejected: 'bad',
  archived: 'quiet',
  done: 'good',
  open: 'accent',
  next: 'accent',
  toVisit: 'quiet',
};
