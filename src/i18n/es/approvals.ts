import type {approvals as english} from '../en/approvals';

export const approvals: typeof english = {
  problems: {
    notWaiting: 'Esto ya no espera ninguna decisión.',
    alreadyDecided: '{{name}} ya lo ha decidido.',
  },
};
