import {mustHaveRole} from './accounts/member';
import type {Books} from './books';
import {commands, type Entity, type Payloads} from './commands';
import type {Actor} from './documents';
import {Refused, type Refusal} from './refusal';
import {ledgerBehind} from './stock/ledger';
import {postStock, type Posted} from './stock/postStock';

export type Attempt<Name extends Entity = Entity> = {
  entity: Name;
  payload: Payloads[Name];
  actor: Actor;
};

/** A refused command has no changes. */
export type Outcome = {changes: Partial<Posted>; refusal: Refusal | null};

/** What the server would say to a command, if these books were its own. */
export function tryCommand<Name extends Entity>(
  {entity, payload, actor}: Attempt<Name>,
  books: Books,
): Outcome {
  const {roles, rule} = commands[entity];
  try {
    mustHaveRole(actor.role, roles);
    const decided = rule(payload, books, actor);
    const changes = postStock(decided, books.stock, ledgerBehind(books.stock), actor);
    return {changes, refusal: null};
  } catch (error) {
    if (error instanceof Refused) return {changes: {}, refusal: error.refusal};
    throw error;
  }
}
