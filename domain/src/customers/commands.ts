import {fieldRoles, managers} from '../accounts/member';
import {command} from '../command';
import {customerPayload, saveCustomer} from './customer';
import {routePayload, saveRoute} from './route';
import {checkIn, checkInPayload, checkOut, checkOutPayload} from './visit';

export const customerCommands = {
  customer: command(customerPayload, fieldRoles, saveCustomer),
  route: command(routePayload, managers, saveRoute),
  visit: command(checkInPayload, fieldRoles, checkIn),
  visitCheckOut: command(checkOutPayload, fieldRoles, checkOut),
};
