import type {ListEntry, ScreensOf} from '../../../navigation/Area';

export type MoneyList = never;

export type MoneyParams = Record<never, never>;

export const moneyLists: Record<MoneyList, ListEntry> = {};

export const moneyScreens: ScreensOf<MoneyParams> = {};
