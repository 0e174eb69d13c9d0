import type {CreditCheck} from './credit';

export type SalesRefusal =
  | ({code: 'overCredit'} & CreditCheck)
  | {code: 'unknownPrice'; name: string}
  | {code: 'orderSigned' | 'orderCancelled' | 'paymentVoided' | 'iouNotOpen' | 'dueDatePassed'};
