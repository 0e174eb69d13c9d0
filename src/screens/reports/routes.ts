import type {ListEntry, ScreensOf} from '../../navigation/Area';

export type ReportList = never;

export type ReportParams = Record<never, never>;

export const reportLists: Record<ReportList, ListEntry> = {};

export const reportScreens: ScreensOf<ReportParams> = {};
