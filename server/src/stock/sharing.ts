import {roles} from '@draybook/domain';
import type {SharingOf} from '../sync/Sharing';

export const stockSharing: SharingOf<'warehouses'> = {
  warehouses: {roles},
};
