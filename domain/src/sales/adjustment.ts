import {z} from 'zod';
import {mustBeNew, type Books, type Changes} from '../books';
import {dayOf, firstHourOf} from '../days';
import {newDocument, type Actor, type Document} from '../documents';
import {mustBePackaging} from '../empties/typeCounts';
import * as field from '../fields';
import {limits} from '../limits';
import {Refused} from '../refusal';
import {adjustmentEntry, postToAccount} from './account';

export const adjustmentPayload = z
  .object({
    id: field.id,
    customerId: field.id,
    /** Above 0, the store owes more. */
    amountCents: field.wholeNumber(-limits.cents, limits.cents),
    reason: field.reason,
    /** The day that it counts and ages from. Left out, it is the day on which it is entered. */
    day: field.day.optional(),
    /** Above 0, the store holds more. */
    packaging: z
      .array(z.object({typeId: field.id, qty: field.wholeNumber(-limits.qty, limits.qty)}))
      .max(limits.lines, 'tooManyLines')
      .refine(field.namesEachOnce('typeId'), 'invalid')
      .optional(),
  })
  .refine(
    ({amountCents, packaging = []}) => amountCents !== 0 || packaging.some(({qty}) => qty !== 0),
    {
      path: ['amountCents'],
      error: 'required',
    },
  );

export type AdjustmentPayload = z.infer<typeof adjustmentPayload>;

/** A manager's correction of a store's money or packaging. It is no sale. */
export type Adjustment = Document &
  Required<AdjustmentPayload> & {
    /** Its place among the store's documents: an instant on its day. */
    bookedAt: string;
  };

/** The fields that put an adjustment on a day. */
export function bookedOn(day: string, {at, timeZone}: Actor): Pick<Adjustment, 'day' | 'bookedAt'> {
  return {day, bookedAt: day === dayOf(at, timeZone) ? at : firstHourOf(day, timeZone)};
}

export function postAdjustment(payload: AdjustmentPayload, books: Books, actor: Actor): Changes {
  const today = dayOf(actor.at, actor.timeZone);
  const {id, customerId, day = today} = payload;
  const packaging = (payload.packaging ?? []).filter(({qty}) => qty !== 0);
  mustBeNew(books, 'adjustments', id);
  if (day > today) throw new Refused('The day is in the future.', {code: 'dayInFuture'});
  mustBePackaging(books, packaging);

  const adjustment: Adjustment = {
    ...newDocument(id, actor),
    ...payload,
    ...bookedOn(day, actor),
    packaging,
    finishedAt: actor.at,
  };
  const entry = adjustmentEntry(adjustment);
  return {
    adjustments: [adjustment],
    // The recount gives a debit its number, which the adjustment doesn't have yet.
    ...postToAccount(books, customerId, {entry, packaging, needsRecount: true}),
  };
}
