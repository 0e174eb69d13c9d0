import {z} from 'zod';
import {mustBeNew, mustFind, type Books, type Changes} from '../books';
import {newDocument, type Actor, type Document} from '../documents';
import * as field from '../fields';
import {noticeAbout} from '../notices/notice';
import {mustBeFixedWarehouse} from './warehouse';

export const damageActions = ['markDamaged', 'markGood', 'writeOff'] as const;

export const damageNotePayload = z.object({
  id: field.id,
  warehouseId: field.id,
  action: z.enum(damageActions),
  reason: field.reason,
  lines: field.linePerProduct(z.object({productId: field.id, qty: field.positiveQty})),
});

export type DamageNotePayload = z.infer<typeof damageNotePayload>;
export type DamageNote = Document & DamageNotePayload;

/** What one unit does to the sellable goods and to the damaged ones. */
const effects = {
  markDamaged: {qty: -1, damaged: 1},
  markGood: {qty: 1, damaged: -1},
  writeOff: {qty: 0, damaged: -1},
};

export function postDamageNote(payload: DamageNotePayload, books: Books, actor: Actor): Changes {
  const {id, warehouseId, action, lines} = payload;
  mustBeNew(books, 'damageNotes', id);
  mustBeFixedWarehouse(books, warehouseId);
  for (const line of lines) mustFind(books, 'products', line.productId);

  const note = {...newDocument(id, actor), ...payload, finishedAt: actor.at};
  const matter = {kind: 'goodsWrittenOff', lines} as const;
  return {
    damageNotes: [note],
    notices: action === 'writeOff' ? [noticeAbout('damageNotes', note, matter, actor)] : [],
    stockMoves: lines.map(({productId, qty}) => ({
      warehouseId,
      productId,
      qty: qty * effects[action].qty,
      damaged: qty * effects[action].damaged,
      kind: action,
      documentId: id,
    })),
  };
}
