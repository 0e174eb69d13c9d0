import {mustFind, type Books, type Changes} from '../books';
import {addMs} from '../days';
import type {Actor} from '../documents';
import {Refused} from '../refusal';
import {type ReturnLine} from '../returnLines';
import {mustBeOwnOpenDelivery, type Delivery} from './delivery';
import {signOff} from './signOff';

export const signOffCode = {
  digits: 6,
  lifetimeMs: 15 * 60_000,
  tries: 5,
  resendAfterMs: 60_000,
} as const;

/** The answer of `POST /deliveries/:id/verify`. */
export type Verification =
  {result: 'ok' | 'locked' | 'expired'} | {result: 'wrong'; attemptsLeft: number};

/** After too many wrong guesses, only a new code or a photo signs it. */
export function isLocked({status, attempts}: Delivery): boolean {
  return status === 'code_sent' && attempts >= signOffCode.tries;
}

/** A new code voids the old one and brings new tries. It signs for what its text named. */
export function recordCodeSent(
  {deliveryId, notTaken}: {deliveryId: string; notTaken: ReturnLine[]},
  books: Books,
  actor: Actor,
): Changes {
  const delivery = mustBeOwnOpenDelivery(books, deliveryId, actor.userId);
  const codeExpiresAt = addMs(actor.at, signOffCode.lifetimeMs);
  const code = {codeSentAt: actor.at, codeExpiresAt, attempts: 0, notTaken, failureReason: null};
  return {deliveries: [{...delivery, ...code, status: 'code_sent'}]};
}

/** Only the server knows whether a guess is right. */
export function tryCode(
  deliveryId: string,
  isRight: boolean,
  books: Books,
  actor: Actor,
): {verification: Verification; changes: Changes} {
  const {status, driverId} = mustFind(books, 'deliveries', deliveryId);
  // The same guess again, after a reply that was lost.
  if (isRight && status === 'signed' && driverId === actor.userId) {
    return {verification: {result: 'ok'}, changes: {}};
  }
  const delivery = mustBeOwnOpenDelivery(books, deliveryId, actor.userId);
  if (delivery.status !== 'code_sent' || !delivery.codeExpiresAt) {
    throw new Refused('No code has been sent.', {code: 'noCodeSent'});
  }
  if (isLocked(delivery)) return {verification: {result: 'locked'}, changes: {}};
  if (delivery.codeExpiresAt <= actor.at) return {verification: {result: 'expired'}, changes: {}};
  if (isRight) return {verification: {result: 'ok'}, changes: signOff(delivery, books, actor.at)};

  const attempts = delivery.attempts + 1;
  const attemptsLeft = signOffCode.tries - attempts;
  return {
    verification: attemptsLeft > 0 ? {result: 'wrong', attemptsLeft} : {result: 'locked'},
    changes: {deliveries: [{...delivery, attempts}]},
  };
}
