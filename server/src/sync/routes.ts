import {z} from 'zod';
import type {Routes} from '../http/Routes';
import {readPage} from './readPage';

export const syncRoutes: Routes = async (server, {db, clock}) => {
  server.get(
    '/sync',
    {
      schema: {
        summary: 'The rows that changed since a cursor, or all of them without one',
        querystring: z.object({since: z.string().optional()}),
      },
    },
    async ({caller, query}, reply) => {
      const page = await db.pipelined('repeatable read', snapshot =>
        readPage(snapshot, caller, query.since, clock()),
      );
      return reply.type('application/json').send(page);
    },
  );
};
