import {v5 as idFrom} from 'uuid';
import {z} from 'zod';
import {mustFind, type Books, type Changes, type DocumentTable} from '../books';
import {newDated, type Actor, type Dated} from '../documents';
import * as field from '../fields';
import {limits} from '../limits';
import type {Matter} from './matters';

export type NoticeTable = DocumentTable | 'deliveries';

/** Something that is already recorded, and that the managers should know. It is finished once seen. */
export type ManagerNotice = Dated & {
  matter: Matter;
  documentTable: NoticeTable;
  documentId: string;
  customerId: string | null;
  warehouseId: string | null;
  seenBy: string | null;
};

/** A document, with the store or else the warehouse that heads its notice. */
type Subject = {id: string; customerId?: string | null; warehouseId?: string | null};

const NOTICE_IDS = '7c0a5d1e-93b4-4f62-8a17-5e2d6b9c04f3';

/** A row for `changes.notices`. Its id follows from what it says, so the rule stays pure. */
export function noticeAbout(
  documentTable: NoticeTable,
  {id: documentId, customerId = null, warehouseId = null}: Subject,
  matter: Matter,
  actor: Actor,
): ManagerNotice {
  const id = idFrom(JSON.stringify([documentTable, documentId, matter]), NOTICE_IDS);
  return {
    ...newDated(id, actor),
    matter,
    documentTable,
    documentId,
    customerId,
    warehouseId,
    seenBy: null,
  };
}

export function seenBy(notice: ManagerNotice, {userId, at}: Actor): ManagerNotice {
  return {...notice, seenBy: userId, finishedAt: at};
}

export const noticesSeenPayload = z.object({
  id: field.id,
  noticeIds: z.array(field.id).max(limits.lines, 'tooManyLines'),
});

/** One manager's look is enough, and the first one's name stays. */
export function markNoticesSeen(
  {noticeIds}: z.infer<typeof noticesSeenPayload>,
  books: Books,
  actor: Actor,
): Changes {
  return {
    notices: [...new Set(noticeIds)]
      .map(id => mustFind(books, 'notices', id))
      .filter(notice => !notice.seenBy)
      .map(notice => seenBy(notice, actor)),
  };
}
