import type {stockCommands} from '@draybook/domain';
import {sql} from 'kysely';
import type {Readers} from '../outbox/Readers';

export const stockReaders: Readers<keyof typeof stockCommands> = {
  async warehouse({id, driverId}, read) {
    await read.where('warehouses', sql`id = ${id} or driver_id = ${driverId ?? null}`);
    await read.one('members', driverId);
  },
};
