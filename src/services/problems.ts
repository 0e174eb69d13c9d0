import type {Refusal} from '@draybook/domain';
import {isAxiosError} from 'axios';

/** Why something didn't go through: a rule's refusal, or a failure on the way to the rule. */
export type Problem =
  | Refusal
  | {code: 'invalid' | 'tooLarge' | 'tooManyRequests' | 'serverError' | 'signedOut' | 'notAMember'}
  | {code: 'codeTooSoon' | 'noGateway' | 'textFailed'}
  | {code: 'unreachable' | 'notSaved'};

/** An answer that isn't our server's, such as a proxy's error page, counts as no answer. */
export function problemOf(error: unknown): Problem {
  const body = isAxiosError<Problem>(error) ? error.response?.data : undefined;
  if (typeof body?.code === 'string') return body;
  // A proxy's size limit won't pass with time, so retrying would jam the outbox.
  return {code: isAxiosError(error) && error.status === 413 ? 'tooLarge' : 'unreachable'};
}

const temporary: Problem['code'][] = [
  'unreachable',
  'serverError',
  'tooManyRequests',
  'signedOut',
  'notAMember',
];

/** Whether the problem lies with the moment, and not with what was sent. */
export function isTemporary(problem: Problem): boolean {
  return temporary.includes(problem.code);
}
