import type {ListEntry, ScreensOf} from '../../navigation/Area';

export type CustomerList = never;

export type CustomerParams = Record<never, never>;

export const customerLists: Record<CustomerList, ListEntry> = {};

export const customerScreens: ScreensOf<CustomerParams> = {};
