import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {ZodError} from 'zod';
import {AccountProblem} from '../accounts/AccountProblem';
import {problemOf} from '../http/problems';
import {wordsFor} from './language';
import {signInPageFor} from './returnPage';

/** Renders a view. A form that comes back keeps what was typed. */
export function show(reply: FastifyReply, view: string, data: object = {}): FastifyReply {
  const {request} = reply;
  return reply.header('cache-control', 'no-store').view(view, {
    words: wordsFor(request),
    csrf: reply.generateCsrf(),
    typed: request.body ?? {},
    errors: {},
    ...data,
  });
}

const statusOf: Partial<Record<AccountProblem['code'], number>> = {
  tooManyAttempts: 429,
  tooManyRequests: 429,
  signUpClosed: 403,
  notAdministrator: 403,
  notManager: 403,
  linkUsed: 410,
  linkDead: 410,
  linkEnded: 410,
};

/** Runs a form's work. If its input is refused, `again` shows the form with the errors. */
export async function submit(
  reply: FastifyReply,
  work: () => Promise<FastifyReply>,
  again: (errors: Record<string, string>) => FastifyReply | Promise<FastifyReply>,
): Promise<FastifyReply> {
  try {
    return await work();
  } catch (error) {
    if (error instanceof AccountProblem) {
      void reply.code(statusOf[error.code] ?? 400);
      return again({[error.code === 'shortPassword' ? 'password' : 'form']: error.code});
    }
    if (!(error instanceof ZodError)) throw error;
    void reply.code(400);
    return again(Object.fromEntries(error.issues.map(issue => [issue.path.join(), issue.message])));
  }
}

export function showFailure(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  if (error instanceof AccountProblem) {
    return show(reply.code(statusOf[error.code] ?? 400), 'failure', {problem: error.code});
  }
  const {statusCode} = problemOf(error);
  if (statusCode === 401) return reply.redirect(signInPageFor(request), 303);
  if (statusCode === 500) request.log.error(error);
  const problem = {429: 'tooManyRequests', 500: 'serverError'}[statusCode] ?? 'stalePage';
  return show(reply.code(statusCode), 'failure', {problem});
}
