import {z} from 'zod';
import type {Matter} from '../notices/matters';
import {Refused} from '../refusal';

/** The phone checked this by every rule, and then the goods left. */
export const handedOverMark = z.boolean().optional();

/** The payload as the phone checks it, while the goods are still there. */
export function beforeHandOver<Payload extends object>(payload: Payload): Payload {
  return 'handedOver' in payload ? {...payload, handedOver: false} : payload;
}

/** Runs checks that can't refuse what has already happened. Returns what to tell the managers. */
export function checkUnlessHandedOver(
  {handedOver}: {handedOver?: boolean},
  checks: (() => unknown)[],
): Matter[] {
  return checks.flatMap((check): Matter[] => {
    try {
      check();
      return [];
    } catch (error) {
      if (!handedOver || !(error instanceof Refused)) throw error;
      return [{kind: 'overridden', refusal: error.refusal}];
    }
  });
}
