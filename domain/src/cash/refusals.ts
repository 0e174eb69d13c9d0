export type CashRefusal = {code: 'ownCash'} | {code: 'writeOffTooLarge'; shortCents: number};
