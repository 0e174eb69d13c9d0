import {managers} from '@draybook/domain';
import {datedFields} from '../database/fields';
import type {SharingOf} from '../sync/Sharing';

export const noticeSharing: SharingOf<'notices'> = {
  notices: {
    fields: {
      ...datedFields,
      matter: 'plain',
      documentTable: 'plain',
      documentId: 'plain',
      customerId: 'plain',
      warehouseId: 'plain',
      seenBy: 'plain',
    },
    roles: managers,
    history: {filters: ['documentId', 'customerId']},
  },
};
