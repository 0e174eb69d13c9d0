import type {customerCommands} from '@draybook/domain';
import {customerOf} from './customerOf';
import type {ItemWordings} from './ItemWording';
import {nameIn} from './nameIn';

export const customerItems: ItemWordings<keyof typeof customerCommands> = {
  customer: {
    icon: 'store',
    title: 'customers.customer',
    subjectOf: nameIn('customers'),
    fix: (refused, go) => go.to('CustomerForm', {refused}),
  },
  route: {
    icon: 'routes',
    title: 'customers.route',
    subjectOf: nameIn('routes'),
    fix: (refused, go) => go.to('RouteForm', {refused}),
  },
  visit: {
    icon: 'map-marker-check',
    title: 'customers.checkIn',
    subjectOf: customerOf,
    // The customer's page says what stands in the way, and leads to a visit that is still open.
    fix: ({customerId}, go) => go.to('Customer', {id: customerId}),
  },
  visitCheckOut: {
    icon: 'exit-run',
    title: 'customers.checkOut',
    subjectOf: ({visitId}, books) => customerOf(books.visits[visitId], books),
  },
};
