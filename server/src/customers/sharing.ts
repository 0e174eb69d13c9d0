import {fieldRoles, roles} from '@draybook/domain';
import {byCustomer} from '../history/search';
import {everyRow, ownRows} from '../sync/conditions';
import type {SharingOf} from '../sync/Sharing';

export const customerSharing: SharingOf<'routes' | 'customers' | 'visits'> = {
  routes: {roles: fieldRoles},
  customers: {roles},
  visits: {
    roles: fieldRoles,
    // A visit says where a person was, which only a manager may know of others.
    visible: caller => (caller.role === 'manager' ? everyRow : ownRows(caller)),
    kept: ownRows,
    history: {filters: ['customerId', 'userId'], search: byCustomer},
  },
};
