import {warehouseRoles} from '@draybook/domain';
import {selectInbox} from '../../features/inbox';
import type {ApprovalList, ApprovalParams} from '../../params/approvals';
import type {ListEntry, ScreensOf} from '../shared/Area';
import {ApprovalScreen} from './ApprovalScreen';
import {ApprovalsScreen} from './ApprovalsScreen';

export const approvalLists: Record<ApprovalList, ListEntry> = {
  Approvals: {
    component: ApprovalsScreen,
    title: 'approvals.approvals',
    icon: 'check-decagram',
    roles: warehouseRoles,
    tab: {manager: 4, keeper: 5},
    section: 'top',
    selectBadge: (state, {role}) => selectInbox(state, role).length,
  },
};

export const approvalScreens: ScreensOf<ApprovalParams> = {Approval: ApprovalScreen};
