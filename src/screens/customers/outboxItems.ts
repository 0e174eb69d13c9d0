import type {ItemWordings} from '../settings/ItemWording';
import {customerOf} from '../shared/customerOf';

export const customerItems: ItemWordings<'customer' | 'route' | 'visit' | 'visitCheckOut'> = {
  customer: {icon: 'store', title: 'customers.customer', subjectOf: customer => customer.name},
  route: {icon: 'sign-direction', title: 'customers.route', subjectOf: route => route.name},
  visit: {icon: 'map-marker-check', title: 'customers.checkIn', subjectOf: customerOf},
  visitCheckOut: {
    icon: 'exit-run',
    title: 'customers.checkOut',
    subjectOf: ({visitId}, books) => customerOf(books.visits[visitId], books),
  },
};
