import {
  commands,
  mustHaveRole,
  Refused,
  type Accepted,
  type Actor,
  type Entity,
  type Submission,
} from '@draybook/domain';
import {hash} from 'node:crypto';
import {actorOf, type Caller} from '../accounts/caller';
import type {Services} from '../services';
import {BookReader} from './BookReader';
import {inTurn, type Turn} from './companyTurn';
import {everyReader} from './everyReader';
import {happenedAt} from './happenedAt';
import {saveChanges} from './saveChanges';

async function storedAnswer(
  {db, orgId}: Turn,
  column: 'commandId' | 'digest',
  value: string,
): Promise<Accepted | undefined> {
  const write = await db
    .selectFrom('writes')
    .select('answer')
    .where('orgId', '=', orgId)
    .where(column, '=', value)
    .executeTakeFirst();
  return write?.answer ?? undefined;
}

async function applyOnce<Name extends Entity>(
  turn: Turn,
  {id, entity, payload}: Submission<Name>,
  actor: Actor,
): Promise<Accepted> {
  const read = new BookReader(turn.db, turn.orgId);
  const [known] = await Promise.all([
    storedAnswer(turn, 'commandId', id),
    everyReader[entity](payload, read, actor),
  ]);
  if (known) return known;
  mustHaveRole(actor.role, commands[entity].roles);

  const digest = hash('sha256', JSON.stringify([entity, payload]), 'base64url');
  try {
    const changes = commands[entity].rule(payload, read.books, actor);
    return {id, number: await saveChanges(turn, read.books, changes, actor, {id, digest})};
  } catch (error) {
    // The very same document under a new item id is a repeat too, and as harmless.
    const isPosted = error instanceof Refused && error.refusal.code === 'alreadyPosted';
    const first = isPosted && (await storedAnswer(turn, 'digest', digest));
    if (first) return {...first, id};
    throw error;
  }
}

/** Runs one outbox item in one transaction. A refusal writes nothing. */
export function applyCommand<Name extends Entity>(
  {db, clock}: Pick<Services, 'db' | 'clock'>,
  caller: Caller,
  submission: Submission<Name>,
): Promise<Accepted> {
  const now = clock();
  const actor = {...actorOf(caller, now), at: happenedAt(submission, now)};
  return inTurn(db, caller.orgId, turn => applyOnce(turn, submission, actor));
}
