import {warehouseRoles, type ReceiptPackaging} from '@draybook/domain';
import {documentFields, type Fields} from '../database/fields';
import type {SharingOf} from '../sync/Sharing';

export const receiptPackagingFields: Fields<ReceiptPackaging> = {
  packaging: 'plain',
  handedBack: 'plain',
  packs: 'plain',
  packagingCorrections: 'plain',
};

export const emptiesSharing: SharingOf<'emptiesBalances' | 'emptiesCounts'> = {
  emptiesBalances: {fields: {id: 'plain', counts: 'plain'}, roles: warehouseRoles},
  emptiesCounts: {
    fields: {
      ...documentFields,
      warehouseId: 'plain',
      supplierId: 'plain',
      note: 'plain',
      lines: 'plain',
    },
    roles: warehouseRoles,
    history: {filters: ['warehouseId', 'supplierId']},
  },
};
