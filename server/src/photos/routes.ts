import {field, limits, type Rows, type TableOf} from '@draybook/domain';
import {sql} from 'kysely';
import {z} from 'zod';
import type {Caller} from '../accounts/caller';
import type {Database} from '../database/schema';
import {selectRows} from '../database/selectRows';
import {HttpProblem} from '../http/problems';
import type {Routes} from '../http/Routes';
import {sharing, visibleTo} from '../sync/access';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

type TableWithPhotos = TableOf<{photoId: string | null}>;

/** For each record that names a photo, the field of the person who took it. */
const takers: {[Table in TableWithPhotos]: keyof Rows[Table]} = {
  receipts: 'createdBy',
  visits: 'userId',
  deliveries: 'photoBy',
};

const params = z.object({id: field.id});

/**
 * A photo is for those who may read a record of its taker that names it, since anyone can put any
 * id on a record of their own.
 */
async function isOnVisibleRecord(
  db: Database,
  caller: Caller,
  photo: {id: string; userId: string},
): Promise<boolean> {
  for (const table of Object.keys(takers) as TableWithPhotos[]) {
    if (!sharing[table].roles.includes(caller.role)) continue;
    const ofTaker = sql`${sql.ref(takers[table])} = ${photo.userId}`;
    const namesIt = sql`photo_id = ${photo.id} and ${ofTaker} and ${visibleTo(caller, table)}`;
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
      schema: {summary: "Store a JPEG. A person's first one under an id stays", params},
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
      const photos = await db
        .selectFrom('photos')
        .select(['id', 'userId', 'jpeg'])
        .where('orgId', '=', caller.orgId)
        .where('id', '=', request.params.id)
        .execute();
      for (const photo of photos) {
        if (photo.userId === caller.userId || (await isOnVisibleRecord(db, caller, photo)))
          return reply.type('image/jpeg').send(photo.jpeg);
      }
      throw new HttpProblem(404, 'notFound', 'There is no such photo.');
    },
  );
};
