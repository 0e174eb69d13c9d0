import {z} from 'zod';
import {managers, type Role} from '../accounts/member';
import {undecided, type Approvable, type Decision} from '../approvals/decision';
import {mustFind, type Books, type Changes} from '../books';
import type {Actor} from '../documents';
import * as field from '../fields';
import {Refused} from '../refusal';
import {newAccount} from '../sales/account';
import {newPurchases} from '../sales/purchases';
import {routesAfterMove} from './route';

export const customerStatuses = ['approved', 'pending', 'rejected'] as const;

export const customerPayload = z.object({
  id: field.id,
  name: field.name,
  contact: field.text(200),
  phone: field.phone.min(1, 'required'),
  /** Null while the location is unknown. */
  lat: field.latitude.nullable(),
  lng: field.longitude.nullable(),
  routeId: field.id.nullable(),
  /** The route when the editing began. If it wasn't changed, one that was given since stays. */
  routeIdShown: field.id.nullable().optional(),
  creditLimitCents: field.cents,
});

export type CustomerPayload = z.infer<typeof customerPayload>;
export type CustomerStatus = (typeof customerStatuses)[number];

type CustomerFields = Omit<CustomerPayload, 'routeIdShown'>;

export type Customer = CustomerFields &
  Decision & {status: CustomerStatus; createdBy: string; createdAt: string};

export function mustBeApproved(books: Books, customerId: string): Customer {
  const customer = mustFind(books, 'customers', customerId);
  if (customer.status !== 'approved') {
    throw new Refused('The customer is not approved.', {
      code: 'customerNotApproved',
      name: customer.name,
    });
  }
  return customer;
}

/** Sign-off codes go to the phone number, so it is guarded like the limit. */
export function mayChangeTerms({status}: Customer, role: Role): boolean {
  return status !== 'approved' || role === 'manager';
}

function editApproved(before: Customer, fields: CustomerFields, actor: Actor): Customer {
  const changesTerms =
    fields.phone !== before.phone || fields.creditLimitCents !== before.creditLimitCents;
  if (changesTerms && !mayChangeTerms(before, actor.role)) {
    throw new Refused('Only a manager changes the phone or the limit of an approved customer.', {
      code: 'managerChangesTerms',
    });
  }
  return {...before, ...fields};
}

/** A new customer waits for approval, and so does a rejected one that was corrected. */
export function saveCustomer(
  {routeIdShown, ...payload}: CustomerPayload,
  books: Books,
  actor: Actor,
): Changes {
  const before = books.customers[payload.id];
  const keepsRoute = before && payload.routeId === routeIdShown;
  const fields = keepsRoute ? {...payload, routeId: before.routeId} : payload;
  const origin = before ?? {createdBy: actor.userId, createdAt: actor.at};
  const customer: Customer =
    before?.status === 'approved'
      ? editApproved(before, fields, actor)
      : {...origin, ...fields, ...undecided, status: 'pending'};
  return {
    customers: [customer],
    routes: routesAfterMove(books, customer.id, before?.routeId ?? null, customer.routeId),
    customerAccounts: before ? [] : [newAccount(customer.id)],
    customerPurchases: before ? [] : [newPurchases(customer.id, actor)],
  };
}

export const customerApproval: Approvable<Customer> = {
  roles: managers,
  isWaiting: customer => customer.status === 'pending',
  approve(customer, _books, _actor, approval) {
    const {creditLimitCents = customer.creditLimitCents, phoneShown = customer.phone} = approval;
    if (phoneShown !== customer.phone) {
      throw new Refused('The phone number has changed since it was shown.', {code: 'phoneChanged'});
    }
    return {customers: [{...customer, creditLimitCents, status: 'approved'}]};
  },
  reject: customer => ({customers: [{...customer, status: 'rejected'}]}),
};
