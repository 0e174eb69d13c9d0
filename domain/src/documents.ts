import type {Role} from './accounts/member';
import {addMs, DAY_MS} from './days';
import {RECENT_DAYS} from './limits';

/** Who runs a command, and when. */
export type Actor = {
  userId: string;
  role: Role;
  /** When it happened on the phone. */
  at: string;
  /** When the server got it. Null while the rule runs on the phone. */
  recordedAt: string | null;
  timeZone: string;
};

/** A record of something that happened, as opposed to master data. */
export type Dated = {
  id: string;
  createdAt: string;
  createdBy: string;
  recordedAt: string | null;
  /** Null while somebody still has work to do on it. */
  finishedAt: string | null;
};

/** The server gives the number, such as PO-0142. Until then it is null. */
export type Document = Dated & {number: string | null};

export function newDated(id: string, actor: Actor): Dated {
  return {
    id,
    createdAt: actor.at,
    createdBy: actor.userId,
    recordedAt: actor.recordedAt,
    finishedAt: null,
  };
}

export function newDocument(id: string, actor: Actor): Document {
  return {...newDated(id, actor), number: null};
}

/** Records that were finished before this instant are no longer kept on phones. */
export function recentSince(now: Date): string {
  return addMs(now, -RECENT_DAYS * DAY_MS);
}

export function newestFirst(a: Dated, b: Dated): number {
  return Date.parse(b.createdAt) - Date.parse(a.createdAt);
}

export function oldestFirst(a: Dated, b: Dated): number {
  return newestFirst(b, a);
}

/** The tables whose rows the server makes a PDF of. */
export const paperTables = [
  'purchaseOrders',
  'receipts',
  'orders',
  'deliveries',
  'payments',
  'customers',
] as const;

export type PaperTable = (typeof paperTables)[number];
