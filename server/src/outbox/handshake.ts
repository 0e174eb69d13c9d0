import type {Handshake} from '@draybook/domain';
import type {Services} from '../services';

export async function handshake(
  {db, clock}: Services,
  orgId: string,
  itemIds: string[],
): Promise<Handshake> {
  const writes = await db.prepared
    .selectFrom('writes')
    .select('commandId')
    .where('orgId', '=', orgId)
    .where(eb => eb('commandId', '=', eb.fn.any(eb.val(itemIds))))
    .execute();
  const known = new Set(writes.map(write => write.commandId));
  return {now: clock().toISOString(), unknownIds: itemIds.filter(id => !known.has(id))};
}
