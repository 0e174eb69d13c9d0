import type {ListEntry, ScreensOf} from '../../../navigation/Area';

export type OrderList = never;

export type OrderParams = Record<never, never>;

export const orderLists: Record<OrderList, ListEntry> = {};

export const orderScreens: ScreensOf<OrderParams> = {};
