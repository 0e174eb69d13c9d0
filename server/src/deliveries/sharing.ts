import {stockRoles} from '@draybook/domain';
import {sql} from 'kysely';
import {datedFields, decisionFields} from '../database/fields';
import {byCustomer} from '../history/search';
import {everyRow, openRows} from '../sync/conditions';
import type {SharingOf} from '../sync/Sharing';

export const deliverySharing: SharingOf<'deliveries'> = {
  deliveries: {
    fields: {
      ...datedFields,
      ...decisionFields,
      orderId: 'plain',
      customerId: 'plain',
      driverId: 'plain',
      formerDriverIds: 'plain',
      status: 'plain',
      codeSentAt: 'instant',
      codeExpiresAt: 'instant',
      attempts: 'plain',
      photoId: 'plain',
      photoAt: 'instant',
      photoBy: 'plain',
      notTaken: 'plain',
      signedAt: 'instant',
      cameBack: 'plain',
      failureReason: 'plain',
    },
    roles: stockRoles,
    visible: ({role, userId}) => (role === 'driver' ? sql`driver_id = ${userId}` : everyRow),
    kept: ({role}) => (role === 'driver' ? everyRow : openRows),
    history: {filters: ['status'], search: byCustomer},
  },
};
