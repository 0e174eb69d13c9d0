import {Refused} from '../refusal';
import type {Currency} from './currency';

export const roles = ['manager', 'keeper', 'rep', 'driver'] as const;

export type Role = (typeof roles)[number];

export const managers: readonly Role[] = ['manager'];
export const warehouseRoles: readonly Role[] = ['manager', 'keeper'];
export const fieldRoles: readonly Role[] = ['manager', 'rep', 'driver'];
export const drivers: readonly Role[] = ['driver'];
/** Those who handle goods. */
export const stockRoles: readonly Role[] = ['manager', 'keeper', 'driver'];

/** A person in one company. The id is the person's, and the same in each of their companies. */
export type Member = {id: string; name: string; role: Role; isAdmin: boolean; active: boolean};

/** One of the companies that an access token lists. */
export type Membership = Currency & {
  id: string;
  name: string;
  currencySymbol: string;
  timeZone: string;
  role: Role;
};

/** What an access token says about its holder. */
export type Profile = {sub: string; name: string; orgs: Membership[]};

export function isActiveDriver({role, active}: Member): boolean {
  return active && role === 'driver';
}

export function mustHaveRole(role: Role, allowed: readonly Role[]): void {
  if (!allowed.includes(role)) throw new Refused(`A ${role} may not do this.`, {code: 'forbidden'});
}

export function mustBeOwn(ownerId: string, userId: string): void {
  if (ownerId !== userId) throw new Refused("This is someone else's record.", {code: 'forbidden'});
}
