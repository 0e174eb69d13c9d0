import {roles, warehouseRoles} from '@draybook/domain';
import type {SharingOf} from '../sync/Sharing';

export const catalogueSharing: SharingOf<'products' | 'packagingTypes' | 'capTypes'> = {
  products: {
    roles,
    hidden: ({role}) => (warehouseRoles.includes(role) ? [] : ['costCents']),
  },
  packagingTypes: {roles},
  capTypes: {roles},
};
