import {warehouseRoles} from '@draybook/domain';
import {selectWaiting} from '../../features/approvals';
import type {ListEntry, ScreensOf} from '../../navigation/Area';
import {ApprovalScreen, type ToDecide} from './ApprovalScreen';
import {ApprovalsScreen} from './ApprovalsScreen';

export type ApprovalList = 'Approvals';

export type ApprovalParams = {Approval: ToDecide};

export const approvalLists: Record<ApprovalList, ListEntry> = {
  Approvals: {
    component: ApprovalsScreen,
    title: 'approvals.approvals',
    icon: 'check-decagram',
    roles: warehouseRoles,
    tab: {manager: 4, keeper: 5},
    section: 'top',
    selectBadge: (state, {role}) => selectWaiting(state, role).length,
  },
};

export const approvalScreens: ScreensOf<ApprovalParams> = {Approval: ApprovalScreen};
