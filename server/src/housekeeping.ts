import type {FastifyBaseLogger} from 'fastify';
import {deleteOldPings} from './deliveries/pings';
import type {Services} from './services';

const EVERY_MS = 60 * 60_000;

const expiringTables = [
  'sessions',
  'authorizationCodes',
  'invites',
  'passwordResets',
  'tallies',
  'usualAddresses',
] as const;

export async function deleteExpired(services: Services): Promise<void> {
  const {db, clock} = services;
  for (const table of expiringTables) {
    await db.deleteFrom(table).where('expiresAt', '<', clock().toISOString()).execute();
  }
  await deleteOldPings(services);
}

/** Cleans up now and every hour. Returns the way to stop. */
export function startHousekeeping(services: Services, log: FastifyBaseLogger): () => void {
  const run = (): void => void deleteExpired(services).catch(error => log.error(error));
  const timer = setInterval(run, EVERY_MS);
  run();
  return () => clearInterval(timer);
}
