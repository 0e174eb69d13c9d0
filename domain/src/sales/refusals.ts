import type {CreditCheck} from './credit';

export type SalesRefusal =
  | ({code: 'overCredit'} & CreditCheck)
  | {code: 'unknownPrice'; name: string}
  | {code: 'totalTooLarge' | 'orderSigned' | 'orderCancelled'}
  | {code: 'paymentVoided' | 'iouNotOpen' | 'dueDatePassed'};
