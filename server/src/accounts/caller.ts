import {field, type Actor, type Currency, type Role} from '@draybook/domain';
import type {FastifyInstance} from 'fastify';
import {sql} from 'kysely';
import type {Database} from '../database/schema';
import {HttpProblem} from '../http/problems';
import {limitUnknownCallers} from '../http/rateLimit';
import type {Services} from '../services';
import {TokenReader} from './accessTokens';

/** The member behind an API call, and how their company keeps time and money. */
export type Caller = Currency & {orgId: string; userId: string; role: Role; timeZone: string};

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes of `apiRoutes`. */
    caller: Caller;
    /** Set on those routes too, when the call has a good token. */
    sessionId: string | undefined;
  }
}

export function actorOf({userId, role, timeZone}: Caller, now: Date): Actor {
  return {userId, role, timeZone, at: now.toISOString(), recordedAt: now.toISOString()};
}

function signInAgain(): HttpProblem {
  return new HttpProblem(401, 'signedOut', 'The access token is missing, expired or not valid.');
}

/** Read on each call, so a new role, a deactivation or a password reset counts at once. */
async function findCaller(db: Database, sessionId: string, orgId: string): Promise<Caller> {
  const {rows} = await sql<Caller | {role: null}>`
    select org_id, user_id, role, time_zone, currency, decimals from sessions
    left join members on (org_id, members.id) = (${orgId}, user_id) and active
    left join orgs on orgs.id = org_id
    where sessions.id = ${sessionId}
  `.execute(db);
  const [found] = rows;
  if (!found) throw signInAgain();
  if (!found.role)
    throw new HttpProblem(403, 'notAMember', 'You are not an active member of this company.');
  return found;
}

export function requireCaller(server: FastifyInstance, {db, clock, policy}: Services): void {
  const tokens = new TokenReader(policy.secret);
  server.decorateRequest('sessionId');
  server.decorateRequest('caller');
  server.addHook('onRequest', async (request, reply) => {
    void reply.header('cache-control', 'no-store');
    const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    request.sessionId = await tokens.sessionIdOf(token, clock());
  });
  limitUnknownCallers(server);
  server.addHook('onRequest', async request => {
    const {sessionId} = request;
    if (!sessionId) throw signInAgain();
    const orgId = field.id.safeParse(request.headers['x-org-id']).data;
    if (!orgId) throw new HttpProblem(400, 'invalid', "X-Org-Id must hold the company's id.");
    request.caller = await findCaller(db.prepared, sessionId, orgId);
  });
}
