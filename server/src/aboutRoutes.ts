import {FORMAT} from '@draybook/domain';
import {sql} from 'kysely';
import type {Routes} from './http/Routes';

/** What the server says about itself, to anyone. */
export const aboutRoutes: Routes = async (server, {db}) => {
  server.get(
    '/health',
    {schema: {summary: 'Whether the server is ready, and its database takes writes', security: []}},
    async () => {
      // A write of no row, which a read-only database refuses all the same.
      await db.pipelined('read committed', transaction =>
        sql`update orgs set version = version where false`.execute(transaction),
      );
      return {service: 'draybook', status: 'ready', format: FORMAT};
    },
  );
  server.get('/openapi.json', {schema: {hide: true}}, async () => server.swagger());
};
