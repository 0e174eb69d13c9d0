import {fieldRoles, managers, roles} from '../accounts/member';
import {command} from '../command';
import {cancelOrder, orderCancelPayload} from './cancelOrder';
import {applyForIou, iouPayload, iouSettlePayload, settleIou} from './iou';
import {orderPayload} from './order';
import {paymentPayload, paymentVoidPayload, takePayment, voidPayment} from './payment';
import {placeOrder} from './placeOrder';
import {recordRecovery, recoveryPayload} from './recovery';
import {salesReturnPayload, takeReturn} from './salesReturn';

export const salesCommands = {
  order: command(orderPayload, fieldRoles, placeOrder),
  orderCancel: command(orderCancelPayload, roles, cancelOrder),
  payment: command(paymentPayload, fieldRoles, takePayment),
  paymentVoid: command(paymentVoidPayload, managers, voidPayment),
  iou: command(iouPayload, fieldRoles, applyForIou),
  iouSettle: command(iouSettlePayload, managers, settleIou),
  salesReturn: command(salesReturnPayload, fieldRoles, takeReturn),
  recovery: command(recoveryPayload, fieldRoles, recordRecovery),
};
