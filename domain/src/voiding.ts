import {managers, mustHaveRole} from './accounts/member';
import {mustFind, type Books, type Rows, type TableOf} from './books';
import {newDocument, type Actor, type Document} from './documents';
import {Refused} from './refusal';

/** Who voided a document, when and why, and the document that was entered in its place. */
export type Voiding = {
  voidedAt: string | null;
  voidedBy: string | null;
  voidReason: string | null;
  replacedById: string | null;
};

export type Voidable = Document & Voiding;

export function stands(document: Voiding): boolean {
  return document.voidedAt === null;
}

/** A document that is entered again keeps the time of its original. */
export function newVoidable(id: string, actor: Actor, original?: Voidable): Voidable {
  return {
    ...newDocument(id, actor),
    createdAt: original?.createdAt ?? actor.at,
    finishedAt: actor.at,
    voidedAt: null,
    voidedBy: null,
    voidReason: null,
    replacedById: null,
  };
}

export function voided<Row extends Voidable>(
  document: Row,
  reason: string,
  {at, userId}: Actor,
): Row {
  if (document.voidedAt) throw new Refused('This is already void.', {code: 'alreadyVoided'});
  return {...document, voidedAt: at, voidedBy: userId, voidReason: reason, finishedAt: at};
}

export function replacedBy<Row extends Voidable>(original: Row, id: string): Row {
  if (original.replacedById)
    throw new Refused('This has already been entered again.', {code: 'alreadyReplaced'});
  return {...original, replacedById: id};
}

/** "Enter it again": the void document that a payload replaces, marked as replaced. */
export function originalOf<Table extends TableOf<Voidable>>(
  table: Table,
  {id, replacesId}: {id: string; replacesId?: string},
  books: Books,
  actor: Actor,
): Rows[Table] | undefined {
  if (!replacesId) return undefined;
  mustHaveRole(actor.role, managers);
  const original = mustFind(books, table, replacesId);
  if (stands(original)) throw new Refused('Void the original first.', {code: 'notVoided'});
  return replacedBy(original, id);
}
