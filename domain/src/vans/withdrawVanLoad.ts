import {z} from 'zod';
import {mustFind, type Books, type Changes} from '../books';
import type {Actor} from '../documents';
import * as field from '../fields';
import {Refused} from '../refusal';
import {mustReach} from '../stock/warehouse';

export const vanLoadWithdrawalPayload = z.object({id: field.id, vanLoadId: field.id});

export function withdrawVanLoad(
  {vanLoadId}: z.infer<typeof vanLoadWithdrawalPayload>,
  books: Books,
  actor: Actor,
): Changes {
  const load = mustFind(books, 'vanLoads', vanLoadId);
  mustReach(books, load.vanId, actor);
  if (load.status === 'withdrawn') return {};
  if (load.approverId) {
    const {name} = mustFind(books, 'members', load.approverId);
    throw new Refused('This is already decided.', {code: 'alreadyDecided', name});
  }
  return {vanLoads: [{...load, status: 'withdrawn', finishedAt: actor.at}]};
}
