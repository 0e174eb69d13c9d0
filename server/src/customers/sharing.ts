import {fieldRoles, roles} from '@draybook/domain';
import {datedFields, decisionFields} from '../database/fields';
import {byCustomer} from '../history/search';
import {everyRow, ownRows} from '../sync/conditions';
import type {SharingOf} from '../sync/Sharing';

export const customerSharing: SharingOf<'routes' | 'customers' | 'visits'> = {
  routes: {
    fields: {
      id: 'plain',
      name: 'plain',
      ownerId: 'plain',
      weekdays: 'plain',
      stops: 'plain',
      archived: 'plain',
    },
    // A keeper picks orders by route.
    roles,
  },
  customers: {
    fields: {
      ...decisionFields,
      id: 'plain',
      name: 'plain',
      customerNumber: 'plain',
      contact: 'plain',
      phone: 'plain',
      address: 'plain',
      driverNote: 'plain',
      lat: 'plain',
      lng: 'plain',
      routeId: 'plain',
      creditLimitCents: 'plain',
      priceListId: 'plain',
      replacedPriceLists: 'plain',
      status: 'plain',
      archived: 'plain',
      createdBy: 'plain',
      createdAt: 'instant',
    },
    roles,
  },
  visits: {
    fields: {
      ...datedFields,
      customerId: 'plain',
      userId: 'plain',
      checkInAt: 'instant',
      checkInLat: 'plain',
      checkInLng: 'plain',
      checkOutAt: 'instant',
      note: 'plain',
      photoId: 'plain',
    },
    roles: fieldRoles,
    // A visit says where a person was, which only a manager may know of others.
    visible: caller => (caller.role === 'manager' ? everyRow : ownRows(caller)),
    kept: ownRows,
    history: {filters: ['customerId', 'userId'], search: byCustomer},
  },
};
