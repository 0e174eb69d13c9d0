import type {ApprovalKind} from '@draybook/domain';

export type ApprovalList = 'Approvals';

export type ToDecide = {kind: Exclude<ApprovalKind, 'vanLoads'>; id: string};

export type ApprovalParams = {Approval: ToDecide};
