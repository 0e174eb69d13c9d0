import {fieldRoles, managers} from '../accounts/member';
import {command} from '../command';
import {customerPayload} from './customer';
import {customerIdsOf, routePayload, saveRoute} from './route';
import {saveCustomer} from './saveCustomer';
import {checkIn, checkInPayload, checkOut, checkOutPayload} from './visit';

export const customerCommands = {
  customer: command({
    schema: customerPayload,
    roles: fieldRoles,
    rule: saveCustomer,
    needs: ({id, routeId, priceListId}) => [id, routeId, priceListId],
  }),
  route: command({
    schema: routePayload,
    roles: managers,
    rule: saveRoute,
    needs: ({id, stops = []}) => [id, ...customerIdsOf({stops})],
  }),
  visit: command({
    schema: checkInPayload,
    roles: fieldRoles,
    rule: checkIn,
    needs: ({customerId}) => [customerId],
  }),
  visitCheckOut: command({
    schema: checkOutPayload,
    roles: fieldRoles,
    rule: checkOut,
    needs: ({visitId}) => [visitId],
  }),
};
