import type {
  AdjustmentPayload,
  IouPayload,
  OrderPayload,
  PaymentPayload,
  RecoveryPayload,
  RefundPayload,
  SalesReturnPayload,
} from '@draybook/domain';

export type OrderList = 'Orders';

export type OrderFormParams = {customerId?: string; refused?: OrderPayload};

export type OrderParams = {Order: {id: string}; OrderForm: OrderFormParams};

export type MoneyList = 'Payments' | 'Ious';

export type MoneyParams = {
  Payment: {id: string};
  PaymentForm: {initial?: Partial<PaymentPayload>};
  Iou: {id: string};
  IouForm: {initial?: Partial<IouPayload>};
};

export type CorrectionParams = {
  Refund: {id: string};
  RefundForm: {initial?: Partial<RefundPayload>};
  Adjustment: {id: string};
  AdjustmentForm: {initial?: Partial<AdjustmentPayload>};
};

export type ReturnList = 'SalesReturns' | 'Recoveries';

export type ReturnParams = {
  SalesReturn: {id: string};
  SalesReturnForm: {initial?: Partial<SalesReturnPayload>};
  Recovery: {id: string};
  RecoveryForm: {initial?: Partial<RecoveryPayload>};
};
