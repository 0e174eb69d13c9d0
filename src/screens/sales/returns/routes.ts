import type {ListEntry, ScreensOf} from '../../../navigation/Area';

export type ReturnList = never;

export type ReturnParams = Record<never, never>;

export const returnLists: Record<ReturnList, ListEntry> = {};

export const returnScreens: ScreensOf<ReturnParams> = {};
