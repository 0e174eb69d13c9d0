import {z} from 'zod';
import * as field from '../fields';
import type {Position} from '../position';

export const pings = {everyMs: 5 * 60_000, keptDays: 90} as const;

export const pingPayload = z.object({id: field.id, lat: field.latitude, lng: field.longitude});

export type PingPayload = z.infer<typeof pingPayload>;
export type LocationPing = PingPayload & {userId: string; at: string};

/**
 * The answer of `GET /deliveries/:id/last-seen`. All are null before the first ping, and the
 * distance is null for a store whose location is unknown.
 */
export type LastSeen = {
  at: string | null;
  position: Position | null;
  metresFromStore: number | null;
};
