export const approvals = {
  approve: 'Approve',
  approved: 'Approved',
  approved_recoveries: 'Confirmed',
  approvedBy: 'Approved by {{name}}',
  reject: 'Reject',
  rejected: 'Rejected',
  rejectedBy: 'Rejected by {{name}}',
  rejectQuestion: 'Why are you rejecting it?',
  rejectText: 'The person who sent it sees your reason.',
  connectionNeeded: 'Connection needed to approve or reject.',
  problems: {
    notWaiting: 'This is no longer waiting for a decision.',
    alreadyDecided: '{{name}} has already decided this.',
  },
};
