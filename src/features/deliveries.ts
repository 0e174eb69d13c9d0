import {
  DAY_MS,
  isActive,
  isStranded,
  oldestFirst,
  placesOnTrip,
  type Books,
  type Delivery,
  type Order,
} from '@draybook/domain';
import {createSelector} from '@reduxjs/toolkit';
import {selectBooks} from './books';
import type {State} from './store';

const selectDeliveries = (state: State): Books['deliveries'] => selectBooks(state).deliveries;
const selectOrders = (state: State): Books['orders'] => selectBooks(state).orders;
const selectRoutes = (state: State): Books['routes'] => selectBooks(state).routes;
const selectMembers = (state: State): Books['members'] => selectBooks(state).members;

/**
 * A driver's deliveries that aren't signed or cancelled, those still to make first. A van sale is at
 * the door already, so it leads. The rest follow in route order.
 */
export const selectOpenDeliveries = createSelector(
  [
    selectDeliveries,
    selectOrders,
    selectRoutes,
    (_state: State, driverId: string): string => driverId,
  ],
  (deliveries, orders, routes, driverId) => {
    const own = Object.values(deliveries).filter(delivery => delivery.driverId === driverId);
    const open = own.filter(delivery => !delivery.finishedAt).sort(oldestFirst);
    // The stops made since setting out still count, so that the order holds along the way.
    const setOutAt = open[0]?.createdAt ?? '';
    const trip = own.filter(({finishedAt}) => !finishedAt || finishedAt >= setOutAt);
    const placeOf = placesOnTrip(
      trip.map(delivery => delivery.customerId),
      Object.values(routes),
    );
    const turnOf = ({orderId, customerId}: Delivery): number =>
      orders[orderId]?.mode === 'van' ? -1 : placeOf(customerId);
    return open.sort((a, b) => Number(isActive(b)) - Number(isActive(a)) || turnOf(a) - turnOf(b));
  },
);

/** Of those, the ones that the driver is on the way with. */
export const selectActiveDeliveries = createSelector([selectOpenDeliveries], open =>
  open.filter(isActive),
);

/** What others cancelled while this driver had it, until the next unload or for two days. */
export const selectCancelledOnTheRoad = createSelector(
  [
    selectDeliveries,
    (state: State): Books['vanLoads'] => selectBooks(state).vanLoads,
    (state: State): string | null => state.copy.syncedAt,
    (_state: State, driverId: string): string => driverId,
  ],
  (deliveries, loads, syncedAt, driverId) => {
    const unloadedAt = Object.values(loads)
      .filter(load => load.direction === 'unload' && load.status === 'approved')
      .map(load => Date.parse(load.createdAt));
    const since = Math.max(Date.parse(syncedAt ?? '') - 2 * DAY_MS, ...unloadedAt);
    return Object.values(deliveries).filter(
      ({status, cameBack}) =>
        status === 'cancelled' &&
        !!cameBack &&
        cameBack.userId !== driverId &&
        Date.parse(cameBack.at) > since,
    );
  },
);

/** In the order in which they need the warehouse. */
export const dispatchStages = ['stranded', 'failed', 'toPick', 'onTheRoad'] as const;

export type DispatchStage = (typeof dispatchStages)[number];
export type Outgoing = {
  id: string;
  stage: DispatchStage;
  order: Order;
  delivery: Delivery | undefined;
};

function stageOf(delivery: Delivery | undefined, members: Books['members']): DispatchStage {
  if (!delivery) return 'toPick';
  if (isStranded(delivery, members[delivery.driverId])) return 'stranded';
  return delivery.failureReason ? 'failed' : 'onTheRoad';
}

/** The orders that aren't signed or cancelled, by stage and then oldest first. */
export const selectOutgoing = createSelector(
  [selectOrders, selectDeliveries, selectMembers],
  (orders, deliveries, members) =>
    Object.values(orders)
      .filter(order => !order.finishedAt)
      .map((order): Outgoing => {
        const delivery = deliveries[order.id];
        return {id: order.id, stage: stageOf(delivery, members), order, delivery};
      })
      .sort(
        (a, b) =>
          dispatchStages.indexOf(a.stage) - dispatchStages.indexOf(b.stage) ||
          oldestFirst(a.order, b.order),
      ),
);
