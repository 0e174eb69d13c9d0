import {z} from 'zod';
import {isActiveDriver, type Member} from '../accounts/member';
import {undecided, type Decision} from '../approvals/decision';
import {mustFind, type Books, type Changes} from '../books';
import {newDated, type Actor, type Dated} from '../documents';
import * as field from '../fields';
import {Refused} from '../refusal';
import {type ReturnLine} from '../returnLines';
import {mustBeUnderWay, type Order} from '../sales/order';
import {vanOf, type Warehouse} from '../stock/warehouse';

export const deliveryFailurePayload = z.object({
  id: field.id,
  deliveryId: field.id,
  reason: field.reason,
});

type DeliveryStatus = 'assigned' | 'code_sent' | 'photo_pending' | 'signed' | 'cancelled';

/** An order has one delivery, with the order's id. Its decision is on a sign-off by photo. */
export type Delivery = Dated &
  Decision & {
    orderId: string;
    customerId: string;
    driverId: string;
    /** Who had it before, the first one first. */
    formerDriverIds: string[];
    status: DeliveryStatus;
    codeSentAt: string | null;
    codeExpiresAt: string | null;
    attempts: number;
    photoId: string | null;
    photoAt: string | null;
    photoBy: string | null;
    /** What the store leaves with the driver, as the last code or photo has it. */
    notTaken: ReturnLine[];
    signedAt: string | null;
    /** Where a cancellation put its goods, when, and who recorded that. */
    cameBack: {warehouseId: string; at: string; userId: string} | null;
    /** Why the driver couldn't deliver. The warehouse then reassigns or cancels. */
    failureReason: string | null;
  };

export function newDelivery({id, customerId}: Order, driverId: string, actor: Actor): Delivery {
  return {
    ...newDated(id, actor),
    ...undecided,
    orderId: id,
    customerId,
    driverId,
    formerDriverIds: [],
    status: 'assigned',
    codeSentAt: null,
    codeExpiresAt: null,
    attempts: 0,
    photoId: null,
    photoAt: null,
    photoBy: null,
    notTaken: [],
    signedAt: null,
    cameBack: null,
    failureReason: null,
  };
}

/** Whether the store has yet to get the goods, also after a failed try. */
export function isToHandOver({status}: Delivery): boolean {
  return status === 'assigned' || status === 'code_sent';
}

/** Whether the driver is still on the way with it. */
export function isActive(delivery: Delivery): boolean {
  return isToHandOver(delivery) && !delivery.failureReason;
}

/** Its driver has been deactivated, or has another role now. */
export function isStranded(delivery: Delivery, driver: Member | undefined): boolean {
  return isToHandOver(delivery) && !(driver && isActiveDriver(driver));
}

/** Their goods are on the van, and in no stock. A fixed warehouse has none. */
export function openDeliveriesOn(
  books: Pick<Books, 'deliveries'>,
  {driverId}: Pick<Warehouse, 'driverId'>,
): Delivery[] {
  if (!driverId) return [];
  return Object.values(books.deliveries).filter(
    delivery => delivery.driverId === driverId && !delivery.finishedAt,
  );
}

/** Where goods are that left and that the store didn't take: on the van, if the driver has one. */
export function wayBackOf(
  order: Order,
  driverId: string,
  books: Pick<Books, 'warehouses'>,
): string {
  if (order.mode === 'van') return order.warehouseId;
  return vanOf(books.warehouses, driverId)?.id ?? order.warehouseId;
}

/** Such goods travel with the driver, so they reach a van no sooner than the driver did. */
export function backOnVanAt(
  driverId: string,
  at: string,
  books: Pick<Books, 'warehouses'>,
): string {
  const since = vanOf(books.warehouses, driverId)?.replacedDrivers.at(-1)?.until ?? at;
  return since > at ? since : at;
}

export function mustNotAwaitDecision(delivery: Delivery): void {
  if (delivery.status === 'photo_pending') {
    throw new Refused('A sign-off by photo waits for a decision.', {code: 'photoAwaitsDecision'});
  }
}

/** A delivery that this driver may still get signed. */
export function mustBeOwnOpenDelivery(
  books: Books,
  deliveryId: string,
  driverId: string,
): Delivery {
  const delivery = mustFind(books, 'deliveries', deliveryId);
  if (delivery.driverId !== driverId)
    throw new Refused('Another driver has this delivery.', {code: 'otherDriver'});
  mustBeUnderWay(mustFind(books, 'orders', delivery.orderId));
  mustNotAwaitDecision(delivery);
  return delivery;
}

/** It voids a code that was sent. The driver may still try again, until the warehouse acts. */
export function reportFailure(
  {deliveryId, reason}: z.infer<typeof deliveryFailurePayload>,
  books: Books,
  actor: Actor,
): Changes {
  const delivery = mustBeOwnOpenDelivery(books, deliveryId, actor.userId);
  return {deliveries: [{...delivery, status: 'assigned', failureReason: reason}]};
}
