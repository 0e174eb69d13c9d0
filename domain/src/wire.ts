import {z} from 'zod';
import type {RowLists, TableName} from './books';
import {commands, entities, type Entity, type Payloads} from './commands';
import {pingPayload, type PingPayload} from './deliveries/ping';
import * as field from './fields';
import type {Stock} from './stock/stock';

/** A command as the body of `POST /outbox`. */
export type Submission<Name extends Entity = Entity> = {
  id: string;
  entity: Name;
  payload: Payloads[Name];
  createdAt: string;
  /** The sender's clock as it sends, so that the server can correct the item's times by it. */
  sentAt?: string;
};

/** A ping travels like a command, but has no rule and changes no books. */
export type PingSubmission = Omit<Submission, 'entity' | 'payload'> & {
  entity: 'locationPing';
  payload: PingPayload;
};

function submissionOf(entity: string, payload: z.ZodType): z.ZodObject {
  return z.object({
    id: field.id,
    entity: z.literal(entity),
    payload,
    createdAt: field.instant,
    sentAt: field.instant.optional(),
  });
}

export const submissionSchema = z.discriminatedUnion('entity', [
  submissionOf('locationPing', pingPayload),
  ...entities.map(entity => submissionOf(entity, commands[entity].schema)),
]) as z.ZodType as z.ZodType<Submission | PingSubmission>;

/** The answer of `POST /outbox`: the item's id, and the number of the document that it made. */
export type Accepted = {id: string; number: string | null};

export const MOST_HANDSHAKE_IDS = 20_000;

/** The answer of `POST /handshake`: the server's time, and the items that it has never applied. */
export type Handshake = {now: string; unknownIds: string[]};

/** The answer of `GET /sync`. */
export type SyncPage = {
  cursor: string;
  hasMore: boolean;
  /** The server's time, by which the phone dates its work. */
  now: string;
  /** The pull starts from nothing, so the phone replaces its copy. */
  reset: boolean;
  changes: RowLists & {stock: Stock[]};
  /** The ids of changed rows that this phone doesn't keep. */
  removed: Partial<Record<TableName, string[]>>;
};

/** One page of a list, newest first. `next` asks for the page after it. */
export type HistoryPage<Row> = {rows: Row[]; next: string | null};

/**
 * The shapes that the app stores and sends. It rises with each release that changes one. The app
 * names it in this header, and `GET /health` names the server's.
 */
export const FORMAT = 2;
export const FORMAT_HEADER = 'x-draybook-format';

/** The body of `POST /app-errors`. An error's message is left out, since it may quote a record. */
export const appErrorSchema = z.object({
  during: z.enum(['opening', 'rendering', 'saving', 'syncing']),
  name: field.text(100),
  frames: z.array(field.text(300)).max(30),
});

export type AppError = z.infer<typeof appErrorSchema>;
