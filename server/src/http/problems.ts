import {Refused} from '@draybook/domain';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {takesNoWrites} from '../database/readOnly';

/** An answer other than success, outside the business rules. */
export class HttpProblem extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly details: object = {},
  ) {
    super(message);
  }
}

const MOST_FIELDS_LISTED = 20;

function invalid(faults: {path: string; problem?: string}[]): HttpProblem {
  const fields = faults.slice(0, MOST_FIELDS_LISTED);
  const summary = fields.map(({path, problem}) => `${path}: ${problem}`).join('; ');
  return new HttpProblem(400, 'invalid', `The request is not valid. ${summary}`, {fields});
}

export function problemOf(error: FastifyError | Refused | HttpProblem): HttpProblem {
  if (error instanceof HttpProblem) return error;
  if (error instanceof Refused) {
    if (error.refusal.code === 'invalid') return invalid(error.refusal.fields ?? []);
    const {code, ...figures} = error.refusal;
    return new HttpProblem(code === 'forbidden' ? 403 : 409, code, error.message, figures);
  }
  if (error.validation) {
    return invalid(
      error.validation.map(issue => ({path: issue.instancePath, problem: issue.message})),
    );
  }
  if (error.statusCode && error.statusCode < 500) {
    const code = error.statusCode === 413 ? 'tooLarge' : 'invalid';
    return new HttpProblem(error.statusCode, code, error.message);
  }
  if (takesNoWrites(error))
    return new HttpProblem(503, 'readOnly', 'The database takes no writes now. Try again later.');
  return new HttpProblem(500, 'serverError', 'The server failed. It is safe to try again.');
}

export function answerWithProblem(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const {statusCode, code, message, details} = problemOf(error);
  if (statusCode === 500 || statusCode === 503) request.log.error(error);
  return reply.code(statusCode).send({code, message, ...details});
}
