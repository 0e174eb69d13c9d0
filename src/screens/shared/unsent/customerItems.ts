import type {customerCommands} from '@draybook/domain';
import {customerOf} from './customerOf';
import type {ItemWordings} from './ItemWording';

export const customerItems: ItemWordings<keyof typeof customerCommands> = {
  customer: {
    icon: 'store',
    title: 'customers.customer',
    subjectOf: customer => customer.name,
    fix: (initial, go) => go.to('CustomerForm', {initial}),
  },
  route: {
    icon: 'routes',
    title: 'customers.route',
    subjectOf: route => route.name,
    fix: (initial, go) => go.to('RouteForm', {initial}),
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
