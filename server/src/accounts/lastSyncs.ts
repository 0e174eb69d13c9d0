import type {FastifyInstance} from 'fastify';
import type {Services} from '../services';

/** People shows minutes, so most syncs need no write. */
const NOTED_EVERY_MS = 60_000;

export function noteSyncs(server: FastifyInstance, {db, clock}: Services): void {
  const notedAt = new Map<string, number>();
  server.addHook('onResponse', async ({caller, routeOptions}, {statusCode}) => {
    if (routeOptions.url !== '/sync' || statusCode !== 200) return;
    const {orgId, userId} = caller;
    const [member, now] = [`${orgId} ${userId}`, clock()];
    if (now.getTime() - (notedAt.get(member) ?? 0) < NOTED_EVERY_MS) return;

    notedAt.set(member, now.getTime());
    const at = now.toISOString();
    await db
      .insertInto('lastSyncs')
      .values({orgId, userId, at})
      .onConflict(conflict => conflict.columns(['orgId', 'userId']).doUpdateSet({at}))
      .execute();
  });
}
