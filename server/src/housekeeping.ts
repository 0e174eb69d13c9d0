import type {FastifyBaseLogger} from 'fastify';
import type {Services} from './services';

const EVERY_MS = 60 * 60_000;

const expiringTables = [
  'sessions',
  'authorizationCodes',
  'invites',
  'passwordResets',
  'signInAttempts',
] as const;

export async function deleteExpired({db, clock}: Services): Promise<void> {
  for (const table of expiringTables) {
    await db.deleteFrom(table).where('expiresAt', '<', clock().toISOString()).execute();
  }
}

/** Cleans up now and every hour. Returns the way to stop. */
export function startHousekeeping(services: Services, log: FastifyBaseLogger): () => void {
  const run = (): void => void deleteExpired(services).catch(error => log.error(error));
  const timer = setInterval(run, EVERY_MS);
  run();
  return () => clearInterval(timer);
}
