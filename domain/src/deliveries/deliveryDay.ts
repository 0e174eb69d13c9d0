import {dayOf} from '../days';
import type {Actor} from '../documents';
import {Refused} from '../refusal';
import type {Order, OrderPayload} from '../sales/order';

/** A van sale is delivered as it is made, so it keeps no day. */
export function deliveryDayOf(
  {mode, deliverOn}: OrderPayload,
  {at, timeZone}: Actor,
): string | null {
  if (mode === 'van' || !deliverOn) return null;
  if (deliverOn < dayOf(at, timeZone))
    throw new Refused('The delivery day is before the order.', {code: 'deliveryDayPast'});
  return deliverOn;
}

/** An order that names no day, or one that has passed, is due today. */
export function dueDayOf({deliverOn}: Pick<Order, 'deliverOn'>, today: string): string {
  return deliverOn && deliverOn > today ? deliverOn : today;
}
