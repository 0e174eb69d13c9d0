import {roles} from '@draybook/domain';
import {selectRefused} from '../../features/outboxSelectors';
import type {ListEntry} from '../shared/Area';
import {OutboxScreen} from './OutboxScreen';

export const outboxLists: Record<'Outbox', ListEntry> = {
  Outbox: {
    component: OutboxScreen,
    title: 'sync.waitingToSend',
    icon: 'cloud-upload',
    roles,
    section: 'phone',
    selectBadge: state => selectRefused(state).length,
  },
};
