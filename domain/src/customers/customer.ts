import {z} from 'zod';
import {managers, type Role} from '../accounts/member';
import {undecided, type Approvable, type Decision} from '../approvals/decision';
import {mustFind, type Books, type Changes} from '../books';
import type {Actor} from '../documents';
import {changedFields, mustBeWhole, type Editable} from '../edits';
import * as field from '../fields';
import {Refused} from '../refusal';
import {newAccount} from '../sales/account';
import {newPurchases} from '../sales/purchases';
import {routesAfterMove} from './route';

export const customerStatuses = ['approved', 'pending', 'rejected'] as const;

const customerFields = z.object({
  id: field.id,
  name: field.name,
  contact: field.text(200),
  phone: field.phone.min(1, 'required'),
  /** Null while the location is unknown. */
  lat: field.latitude.nullable(),
  lng: field.longitude.nullable(),
  routeId: field.id.nullable(),
  creditLimitCents: field.cents,
});

export const customerPayload = customerFields.partial().extend({
  id: field.id,
  /** For a caller that sends every field: the route that it read. If unchanged, a newer one stays. */
  routeIdShown: field.id.nullable().optional(),
  /** Whether this answers a rejection. Left out, an edit made after the rejection does. */
  resubmit: z.boolean().optional(),
});

type CustomerFields = z.infer<typeof customerFields>;

export type CustomerPayload = z.infer<typeof customerPayload>;
export type CustomerStatus = (typeof customerStatuses)[number];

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

function edited(
  before: Customer,
  {routeIdShown, resubmit, ...changed}: CustomerPayload,
  actor: Actor,
): Customer {
  const after = {...before, ...changed};
  if (changed.routeId === routeIdShown) after.routeId = before.routeId;
  const changesTerms =
    after.phone !== before.phone || after.creditLimitCents !== before.creditLimitCents;
  if (changesTerms && !mayChangeTerms(before, actor.role)) {
    throw new Refused('Only a manager changes the phone or the limit of an approved customer.', {
      code: 'managerChangesTerms',
    });
  }
  const isCorrected =
    before.status === 'rejected' && (resubmit ?? actor.at >= (before.decidedAt ?? ''));
  return isCorrected ? {...after, ...undecided, status: 'pending'} : after;
}

function proposed(payload: CustomerPayload, actor: Actor): Customer {
  const origin = {createdBy: actor.userId, createdAt: actor.at};
  return {...mustBeWhole(customerFields, payload), ...origin, ...undecided, status: 'pending'};
}

export const editableCustomer: Editable<'customers', CustomerFields, CustomerPayload> = {
  table: 'customers',
  fields: customerFields,
  fieldsOf: (row, edit) => ({...row, ...edit}),
  editOf: (shown, typed) => ({
    ...changedFields(shown, typed),
    id: shown.id,
    resubmit: shown.status === 'rejected',
  }),
};

/** A new customer waits for approval, and so does a rejected one that was corrected. */
export function saveCustomer(payload: CustomerPayload, books: Books, actor: Actor): Changes {
  const before = books.customers[payload.id];
  const customer = before ? edited(before, payload, actor) : proposed(payload, actor);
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
