import type {Refusal} from '@draybook/domain';
import {isAxiosError} from 'axios';

/** Why something didn't go through: a rule's refusal, or a failure on the way to the rule. */
export type Problem =
  | Refusal
  | {code: 'tooLarge' | 'tooManyRequests' | 'serverError' | 'signedOut' | 'notAMember'}
  | {code: 'codeTooSoon' | 'noGateway' | 'noPhone' | 'textFailed' | 'tooManyTexts'}
  | {code: 'appTooOld' | 'serverTooOld' | 'readOnly'}
  | {code: 'unreachable' | 'notSaved' | 'unexpected'};

/** A problem that is thrown. Unlike most errors, it is no bug. */
export class Failure extends Error {
  constructor(
    readonly problem: Problem,
    cause?: unknown,
  ) {
    super(cause instanceof Error ? cause.message : problem.code);
  }
}

/** An answer that isn't our server's, such as a proxy's error page, counts as no answer. */
export function problemOf(error: unknown): Problem {
  if (error instanceof Failure) return error.problem;
  if (!isAxiosError<Problem>(error)) return {code: 'unexpected'};
  const body = error.response?.data;
  if (typeof body?.code === 'string') return body;
  // A proxy's size limit won't pass with time, so retrying would jam the outbox.
  return {code: error.status === 413 ? 'tooLarge' : 'unreachable'};
}

const temporary: Problem['code'][] = [
  'unreachable',
  'serverError',
  'tooManyRequests',
  'signedOut',
  'notAMember',
  'appTooOld',
  'serverTooOld',
  'readOnly',
  'notSaved',
  'unexpected',
];

/** Whether the problem lies with the moment, and not with what was sent. */
export function isTemporary(problem: Problem): boolean {
  return temporary.includes(problem.code);
}
