export const approvals = {
  problems: {
    notWaiting: 'This is no longer waiting for a decision.',
    alreadyDecided: '{{name}} has already decided this.',
  },
};
