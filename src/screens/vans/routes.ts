import type {ListEntry, ScreensOf} from '../../navigation/Area';

export type VanList = never;

export type VanParams = Record<never, never>;

export const vanLists: Record<VanList, ListEntry> = {};

export const vanScreens: ScreensOf<VanParams> = {};
