import {
  commands,
  may,
  mustHaveRole,
  outlastsRole,
  redatedPayload,
  Refused,
  withEarlierRoleNotice,
  type Accepted,
  type Actor,
  type Entity,
  type Role,
  type Submission,
} from '@draybook/domain';
import {hash} from 'node:crypto';
import {actorOf, type Caller} from '../accounts/caller';
import type {Database, Schema} from '../database/schema';
import {HttpProblem} from '../http/problems';
import type {Services} from '../services';
import {BookReader} from './BookReader';
import {inTurn, publish, type Turn} from './companyTurn';
import {roleAt} from './earlierRoles';
import {everyReader} from './everyReader';
import {happenedAt} from './happenedAt';
import {saveChanges} from './saveChanges';

function earlierWrite(
  {db, orgId}: Turn,
  column: 'commandId' | 'digest',
  value: string,
): Promise<Pick<Schema['writes'], 'subject' | 'answer'> | undefined> {
  return db
    .selectFrom('writes')
    .select(['subject', 'answer'])
    .where('orgId', '=', orgId)
    .where(column, '=', value)
    .executeTakeFirst();
}

async function applyOnce<Name extends Entity>(
  turn: Turn,
  {id, entity, payload, digest}: Submission<Name> & {digest: string},
  actor: Actor,
  roleNow: Role,
): Promise<Accepted> {
  const read = new BookReader(turn.db, turn.orgId);
  const [known] = await Promise.all([
    earlierWrite(turn, 'commandId', id),
    everyReader[entity](payload, read, actor),
  ]);
  // Only the record is compared, since an upgrade of the app may have rewritten the payload.
  const subject = `${entity} ${payload.id}`;
  if (known?.subject && known.subject !== subject)
    throw new HttpProblem(409, 'itemIdTaken', 'This item id was used for another record.');
  if (known?.answer) return known.answer;
  mustHaveRole(actor.role, commands[entity].roles);

  try {
    const ruled = commands[entity].rule(payload, read.books, actor);
    const changes =
      actor.role === roleNow ? ruled : withEarlierRoleNotice({entity, payload, actor}, ruled);
    return {id, number: await saveChanges(turn, read.books, changes, actor, {id, digest, subject})};
  } catch (error) {
    // The very same document under a new item id is a repeat too, and as harmless.
    const isPosted = error instanceof Refused && error.refusal.code === 'alreadyPosted';
    const first = isPosted ? await earlierWrite(turn, 'digest', digest) : undefined;
    if (!first?.answer) throw error;
    const answer = {...first.answer, id};
    await publish(turn, [], {commandId: id, digest, subject, answer});
    return answer;
  }
}

async function roleFor<Name extends Entity>(
  db: Database,
  caller: Caller,
  submission: Submission<Name>,
  at: string,
): Promise<Role> {
  if (!outlastsRole(submission)) return caller.role;
  const roleThen = await roleAt(db, caller, at);
  return may(roleThen, submission.entity) ? roleThen : caller.role;
}

/** Runs one outbox item in one transaction. A refusal writes nothing. */
export async function applyCommand<Name extends Entity>(
  {db, clock}: Pick<Services, 'db' | 'clock'>,
  caller: Caller,
  submission: Submission<Name>,
): Promise<Accepted> {
  const now = clock();
  const at = happenedAt(submission, now);
  const role = await roleFor(db.prepared, caller, submission, at);
  const actor = {...actorOf(caller, now), at, role};
  const digest = hash(
    'sha256',
    JSON.stringify([submission.entity, submission.payload]),
    'base64url',
  );
  const payload = redatedPayload(submission, createdAt =>
    happenedAt({...submission, createdAt}, now),
  );
  return inTurn(db, caller.orgId, turn =>
    applyOnce(turn, {...submission, payload, digest}, actor, caller.role),
  );
}
