import type {CreditCheck} from './credit';

export type SalesRefusal =
  | ({code: 'overCredit'} & CreditCheck)
  | {code: 'unknownPrice' | 'priceExpired' | 'unknownCaseSize' | 'caseSizeExpired'; name: string}
  | {code: 'refundTooLarge'; refundableCents: number}
  | {code: 'alreadyVoided' | 'notVoided' | 'alreadyReplaced' | 'notConfirmed' | 'dayInFuture'}
  | {code: 'totalTooLarge' | 'orderSigned' | 'orderCancelled'}
  | {code: 'paymentVoided' | 'iouNotOpen' | 'dueDatePassed'};
