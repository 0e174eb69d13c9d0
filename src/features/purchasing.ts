import {
  isAwaited,
  oldestFirst,
  receivingSettingsOf,
  type PurchaseOrder,
  type ReceivingSettings,
} from '@draybook/domain';
import {createSelector} from '@reduxjs/toolkit';
import {selectBooks} from './books';
import type {State} from './store';

/** The orders that the dock still expects, the one that is due first on top. */
export const selectAwaitedOrders = createSelector(
  [(state: State): Record<string, PurchaseOrder> => selectBooks(state).purchaseOrders],
  orders =>
    Object.values(orders)
      .filter(isAwaited)
      .sort((a, b) => a.expectedOn.localeCompare(b.expectedOn) || oldestFirst(a, b)),
);

export function selectReceivingSettings(state: State): ReceivingSettings {
  return receivingSettingsOf(selectBooks(state));
}
