import type {CashHandInPayload} from '@draybook/domain';

export type CashList = 'Cash';

export type CashParams = {
  CashBag: {holderId: string};
  CashHandIn: {id: string};
  CashHandInForm: {initial?: Partial<CashHandInPayload>};
};
