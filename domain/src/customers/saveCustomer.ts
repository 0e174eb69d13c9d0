import {managers, mustHaveRole} from '../accounts/member';
import {undecided} from '../approvals/decision';
import {mustFind, type Books, type Changes} from '../books';
import {onPriceList} from '../catalogue/priceList';
import type {Actor} from '../documents';
import {mustBeWhole} from '../edits';
import {numberKey} from '../lookAlikes';
import {Refused} from '../refusal';
import {newAccount} from '../sales/account';
import {newPurchases} from '../sales/purchases';
import {
  approvedAtOnce,
  customerFields,
  mayChangeTerms,
  newCustomer,
  type Customer,
  type CustomerPayload,
} from './customer';
import {mayTakeStopsOff, routesAfterMove, routesWithout} from './route';

function edited(
  before: Customer,
  {routeIdShown, resubmit, approve, ...changed}: CustomerPayload,
  actor: Actor,
): Customer {
  const after = {...before, ...changed};
  if (changed.routeId === routeIdShown) after.routeId = before.routeId;
  if (after.archived !== before.archived) mustHaveRole(actor.role, managers);
  const changesTerms =
    after.phone !== before.phone || after.creditLimitCents !== before.creditLimitCents;
  if (changesTerms && !mayChangeTerms(before, actor.role)) {
    throw new Refused('Only a manager changes the phone or the limit of an approved customer.', {
      code: 'managerChangesTerms',
    });
  }
  const isCorrected =
    before.status === 'rejected' &&
    after.archived === before.archived &&
    (resubmit ?? actor.at >= (before.decidedAt ?? ''));
  return isCorrected ? {...after, ...undecided, status: 'pending'} : after;
}

function proposed(payload: CustomerPayload, actor: Actor): Customer {
  const customer = newCustomer(mustBeWhole(customerFields, payload), actor);
  return payload.approve ? approvedAtOnce(customer, actor) : customer;
}

/** Only a manager says what a store pays. A list that was archived meanwhile is none. */
function withPriceList(
  store: Customer,
  priceListId: string | null | undefined,
  books: Books,
  actor: Actor,
): Customer {
  if (priceListId === undefined || priceListId === store.priceListId) return store;
  mustHaveRole(actor.role, managers);
  const isInUse = priceListId && !mustFind(books, 'priceLists', priceListId).archived;
  return onPriceList(store, isInUse ? priceListId : null, actor.at);
}

function mustOwnItsNumber({id, customerNumber}: Customer, books: Books): void {
  const holder = Object.values(books.customers).find(
    other => other.id !== id && numberKey(other.customerNumber) === numberKey(customerNumber),
  );
  if (holder) {
    throw new Refused('A customer already has this number.', {
      code: 'numberTaken',
      name: holder.name,
    });
  }
}

function mustBeFreeToLeave(books: Books, routeId: string, actor: Actor): void {
  const route = mustFind(books, 'routes', routeId);
  if (!mayTakeStopsOff(route, actor)) {
    throw new Refused("Only a manager or the route's owner takes a store off it.", {
      code: 'othersRoute',
      name: route.name,
    });
  }
}

/**
 * A new customer waits for approval, and so does a rejected one that was corrected. An archived one
 * is on no route.
 */
export function saveCustomer(
  {priceListId, ...payload}: CustomerPayload,
  books: Books,
  actor: Actor,
): Changes {
  const before = books.customers[payload.id];
  const saved = before ? edited(before, payload, actor) : proposed(payload, actor);
  const customer = withPriceList(saved, priceListId, books, actor);
  if (payload.customerNumber) mustOwnItsNumber(customer, books);
  const isOffRoute = customer.archived || books.routes[customer.routeId ?? '']?.archived;
  const routeId = isOffRoute ? null : customer.routeId;
  if (before?.routeId && before.routeId !== routeId)
    mustBeFreeToLeave(books, before.routeId, actor);
  return {
    customers: [{...customer, routeId}],
    routes: payload.archived
      ? routesWithout(books, customer.id)
      : routesAfterMove(books, customer.id, before?.routeId ?? null, routeId),
    customerAccounts: before ? [] : [newAccount(customer.id)],
    customerPurchases: before ? [] : [newPurchases(customer.id, actor)],
  };
}
