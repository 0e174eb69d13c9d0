import type {ListEntry, ScreensOf} from '../../navigation/Area';

export type DeliveryList = never;

export type DeliveryParams = Record<never, never>;

export const deliveryLists: Record<DeliveryList, ListEntry> = {};

export const deliveryScreens: ScreensOf<DeliveryParams> = {};
