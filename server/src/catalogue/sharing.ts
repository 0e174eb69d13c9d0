import {roles, warehouseRoles} from '@draybook/domain';
import type {SharingOf} from '../sync/Sharing';

export const catalogueSharing: SharingOf<'products' | 'packagingTypes' | 'capTypes'> = {
  products: {
    roles,
    redact: (product, {role}) =>
      warehouseRoles.includes(role) ? product : {...product, costCents: null},
  },
  packagingTypes: {roles},
  capTypes: {roles},
};
