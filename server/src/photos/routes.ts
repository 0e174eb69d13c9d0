import {field, limits, type TableName} from '@draybook/domain';
import {sql} from 'kysely';
import {z} from 'zod';
import type {Caller} from '../accounts/caller';
import type {Database} from '../database/schema';
import {selectRows} from '../database/selectRows';
import {HttpProblem} from '../http/problems';
import type {Routes} from '../http/Routes';
import {sharing, visibleTo} from '../sync/access';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

const tablesWithPhotos: TableName[] = ['receipts', 'visits', 'deliveries'];

const params = z.object({id: field.id});

/** A photo is for those who may read a record that names it. */
async function isOnVisibleRecord(db: Database, caller: Caller, photoId: string): Promise<boolean> {
  for (const table of tablesWithPhotos.filter(each => sharing[each].roles.includes(caller.role))) {
    const namesIt = sql`photo_id = ${photoId} and ${visibleTo(caller, table)}`;
    if ((await selectRows(db, caller.orgId, table, namesIt)).length > 0) return true;
  }
  return false;
}

export const photoRoutes: Routes = async (server, {db}) => {
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('image/jpeg', {parseAs: 'buffer'}, (_request, body, done) =>
    done(null, body),
  );

  server.put(
    '/photos/:id',
    {
      bodyLimit: limits.photoBytes,
      schema: {summary: 'Store a JPEG. The first one under an id stays', params},
    },
    async ({caller: {orgId, userId}, params: {id}, body: jpeg}) => {
      if (!Buffer.isBuffer(jpeg) || !jpeg.subarray(0, JPEG_START.length).equals(JPEG_START)) {
        throw new HttpProblem(400, 'invalid', 'A photo must be a JPEG.');
      }
      await db
        .insertInto('photos')
        .values({orgId, id, userId, jpeg})
        .onConflict(conflict => conflict.doNothing())
        .execute();
      return {id};
    },
  );

  server.get(
    '/photos/:id',
    {schema: {summary: 'A stored JPEG', params}},
    async (request, reply) => {
      const {caller} = request;
      const photo = await db
        .selectFrom('photos')
        .select(['id', 'userId', 'jpeg'])
        .where('orgId', '=', caller.orgId)
        .where('id', '=', request.params.id)
        .executeTakeFirst();
      const maySee =
        photo &&
        (photo.userId === caller.userId || (await isOnVisibleRecord(db, caller, photo.id)));
      if (!maySee) throw new HttpProblem(404, 'notFound', 'There is no such photo.');
      return reply.type('image/jpeg').send(photo.jpeg);
    },
  );
};
