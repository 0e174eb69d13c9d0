import type {cashCommands} from '@draybook/domain';
import {sql} from 'kysely';
import type {BookReader} from '../outbox/BookReader';
import type {Readers} from '../outbox/Readers';

/** A person's bag, and all that went into it or out of it after an instant. */
async function readBagSince(read: BookReader, holderId: string, at: string): Promise<void> {
  await Promise.all([
    read.one('cashBags', holderId),
    read.where('payments', sql`handled_by = ${holderId} and created_at > ${at}`),
    read.where('refunds', sql`handled_by = ${holderId} and created_at > ${at}`),
    read.where('cashHandIns', sql`holder_id = ${holderId} and created_at > ${at}`),
  ]);
}

export const cashReaders: Readers<keyof typeof cashCommands> = {
  async cashHandIn({id, holderId, replacesId}, read, actor) {
    const original = await read.one('cashHandIns', replacesId);
    await Promise.all([
      read.one('cashHandIns', id),
      read.one('members', holderId),
      readBagSince(read, holderId, original?.createdAt ?? actor.at),
    ]);
  },
  async cashHandInVoid({cashHandInId}, read) {
    const handIn = await read.one('cashHandIns', cashHandInId);
    if (!handIn) return;
    const latestOther = sql`id = (
      select id from cash_hand_ins
      where org_id = ${read.orgId} and holder_id = ${handIn.holderId} and id <> ${cashHandInId}
        and kind = 'counted' and voided_at is null
      order by created_at desc limit 1)`;
    const [latest = handIn] = await read.where('cashHandIns', latestOther);
    await readBagSince(read, handIn.holderId, latest.createdAt);
  },
  cashWriteOff: ({id, holderId}, read) =>
    Promise.all([
      read.one('cashHandIns', id),
      read.one('members', holderId),
      read.one('cashBags', holderId),
    ]),
};
