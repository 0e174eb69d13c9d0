import {stockRoles} from '@draybook/domain';
import {sql} from 'kysely';
import {byCustomer} from '../history/search';
import {everyRow, openRows} from '../sync/conditions';
import type {SharingOf} from '../sync/Sharing';

export const deliverySharing: SharingOf<'deliveries'> = {
  deliveries: {
    roles: stockRoles,
    visible: ({role, userId}) => (role === 'driver' ? sql`driver_id = ${userId}` : everyRow),
    kept: ({role}) => (role === 'driver' ? everyRow : openRows),
    history: {filters: ['status'], search: byCustomer},
  },
};
