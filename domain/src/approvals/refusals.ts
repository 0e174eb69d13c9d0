export type ApprovalRefusal = {code: 'notWaiting'} | {code: 'alreadyDecided'; name: string};
