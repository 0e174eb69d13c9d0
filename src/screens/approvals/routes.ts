import type {ListEntry, ScreensOf} from '../../navigation/Area';

export type ApprovalList = never;

export type ApprovalParams = Record<never, never>;

export const approvalLists: Record<ApprovalList, ListEntry> = {};

export const approvalScreens: ScreensOf<ApprovalParams> = {};
