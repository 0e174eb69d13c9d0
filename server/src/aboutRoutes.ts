import {FORMAT} from '@draybook/domain';
import {sql} from 'kysely';
import type {Routes} from './http/Routes';

/** What the server says about itself, to anyone. */
export const aboutRoutes: Routes = async (server, {db}) => {
  server.get(
    '/health',
    {schema: {summary: 'Whether the server is ready', security: []}},
    async () => {
      await sql`select 1`.execute(db);
      return {service: 'draybook', status: 'ready', format: FORMAT};
    },
  );
  server.get('/openapi.json', {schema: {hide: true}}, async () => server.swagger());
};
