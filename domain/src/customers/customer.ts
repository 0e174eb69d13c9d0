import {z} from 'zod';
import {managers, mustHaveRole, type Role} from '../accounts/member';
import {undecided, type Approvable, type Decision} from '../approvals/decision';
import {mustFind, type Books} from '../books';
import type {Actor} from '../documents';
import {changedFields, type Editable} from '../edits';
import * as field from '../fields';
import {Refused} from '../refusal';
import type {Replaced} from '../replaced';

export const customerStatuses = ['approved', 'pending', 'rejected'] as const;

export const customerFields = z.object({
  id: field.id,
  name: field.name,
  customerNumber: field.text(50).optional(),
  contact: field.text(200),
  phone: field.phone.min(1, 'required'),
  address: field.text(500).optional(),
  /** Such as "Back door, before 11". */
  driverNote: field.text(500).optional(),
  /** Null while the location is unknown. */
  lat: field.latitude.nullable(),
  lng: field.longitude.nullable(),
  routeId: field.id.nullable(),
  creditLimitCents: field.cents,
  priceListId: field.id.nullable().optional(),
  archived: z.boolean().optional(),
});

/** A manager's own new store needn't wait. It does nothing to a known one. */
const approve = z.boolean().optional();

/** A store that came from a file may have no phone, and can be edited without getting one. */
const customerForm = customerFields
  .extend({approve, phone: field.phone, hadNoPhone: z.boolean().optional()})
  .refine(({phone, hadNoPhone}) => !!phone || hadNoPhone, {error: 'required', path: ['phone']});

export const customerPayload = customerFields.partial().extend({
  id: field.id,
  approve,
  /** For a caller that sends every field: the route that it read. If unchanged, a newer one stays. */
  routeIdShown: field.id.nullable().optional(),
  /** Whether this answers a rejection. Left out, an edit made after the rejection does. */
  resubmit: z.boolean().optional(),
});

type CustomerFields = z.infer<typeof customerFields>;

export type CustomerPayload = z.infer<typeof customerPayload>;
export type CustomerStatus = (typeof customerStatuses)[number];

export type Customer = Required<CustomerFields> &
  Decision & {
    status: CustomerStatus;
    createdBy: string;
    createdAt: string;
    /** An order taken offline may still carry the prices of one of these. */
    replacedPriceLists: Replaced<string | null>[];
  };

export const customerDefaults = {
  customerNumber: '',
  contact: '',
  address: '',
  driverNote: '',
  lat: null,
  lng: null,
  routeId: null,
  creditLimitCents: 0,
  priceListId: null,
  archived: false,
} satisfies Partial<Customer>;

/** Archiving outweighs the status, which the customer has again when restored. */
export function standingOfCustomer({status, archived}: Customer): CustomerStatus | 'archived' {
  return archived ? 'archived' : status;
}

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

export function newCustomer(fields: CustomerFields, actor: Actor): Customer {
  const origin = {createdBy: actor.userId, createdAt: actor.at, replacedPriceLists: []};
  return {...customerDefaults, ...fields, ...origin, ...undecided, status: 'pending'};
}

export function approvedAtOnce(customer: Customer, actor: Actor): Customer {
  mustHaveRole(actor.role, managers);
  return {...customer, status: 'approved', approverId: actor.userId, decidedAt: actor.at};
}

export const editableCustomer: Editable<
  'customers',
  z.infer<typeof customerForm>,
  CustomerPayload
> = {
  table: 'customers',
  fields: customerForm,
  fieldsOf: (row, edit) => ({...row, ...edit, hadNoPhone: !row.phone}),
  editOf: (shown, {approve: _approve, hadNoPhone: _hadNoPhone, ...typed}) => ({
    ...changedFields(shown, typed),
    id: shown.id,
    resubmit: shown.status === 'rejected',
  }),
};

export const customerApproval: Approvable<Customer> = {
  roles: managers,
  isWaiting: customer => standingOfCustomer(customer) === 'pending',
  approve(customer, _books, _actor, approval) {
    const {creditLimitCents = customer.creditLimitCents, phoneShown = customer.phone} = approval;
    if (phoneShown !== customer.phone) {
      throw new Refused('The phone number has changed since it was shown.', {code: 'phoneChanged'});
    }
    return {customers: [{...customer, creditLimitCents, status: 'approved'}]};
  },
  reject: customer => ({customers: [{...customer, status: 'rejected'}]}),
};
