import {fieldRoles, managers, roles} from '../accounts/member';
import {command} from '../command';
import {typeIdsOf} from '../empties/typeCounts';
import {productIdsOf} from '../lists';
import {adjustmentPayload, postAdjustment} from './adjustment';
import {cancelOrder, orderCancelPayload} from './cancelOrder';
import {applyForIou, iouPayload, iouSettlePayload, settleIou} from './iou';
import {orderPayload} from './order';
import {paymentPayload, paymentVoidPayload, takePayment, voidPayment} from './payment';
import {placeOrder} from './placeOrder';
import {recordRecovery, recoveryPayload, recoveryVoidPayload, voidRecovery} from './recovery';
import {giveRefund, refundPayload, refundVoidPayload, voidRefund} from './refund';
import {salesReturnPayload, salesReturnVoidPayload, takeReturn, voidReturn} from './salesReturn';

export const salesCommands = {
  order: command({
    schema: orderPayload,
    roles: fieldRoles,
    rule: placeOrder,
    needs: ({customerId, warehouseId, paymentId, lines}) => [
      customerId,
      warehouseId,
      paymentId,
      ...productIdsOf(lines),
    ],
  }),
  orderCancel: command({
    schema: orderCancelPayload,
    roles: roles,
    rule: cancelOrder,
    needs: ({orderId}) => [orderId],
  }),
  payment: command({
    schema: paymentPayload,
    roles: fieldRoles,
    rule: takePayment,
    // The money has changed hands, so it stands without the orders that it names.
    needs: ({customerId}) => [customerId],
  }),
  paymentVoid: command({
    schema: paymentVoidPayload,
    roles: managers,
    rule: voidPayment,
    needs: ({paymentId}) => [paymentId],
  }),
  refund: command({
    schema: refundPayload,
    roles: fieldRoles,
    rule: giveRefund,
    needs: ({customerId}) => [customerId],
  }),
  refundVoid: command({
    schema: refundVoidPayload,
    roles: managers,
    rule: voidRefund,
    needs: ({refundId}) => [refundId],
  }),
  adjustment: command({
    schema: adjustmentPayload,
    roles: managers,
    rule: postAdjustment,
    needs: ({customerId, packaging}) => [customerId, ...typeIdsOf(packaging)],
  }),
  iou: command({
    schema: iouPayload,
    roles: fieldRoles,
    rule: applyForIou,
    needs: ({customerId}) => [customerId],
  }),
  iouSettle: command({
    schema: iouSettlePayload,
    roles: managers,
    rule: settleIou,
    needs: ({iouId}) => [iouId],
  }),
  salesReturn: command({
    schema: salesReturnPayload,
    roles: fieldRoles,
    rule: takeReturn,
    needs: ({customerId, warehouseId, lines}) => [customerId, warehouseId, ...productIdsOf(lines)],
  }),
  salesReturnVoid: command({
    schema: salesReturnVoidPayload,
    roles: managers,
    rule: voidReturn,
    needs: ({salesReturnId}) => [salesReturnId],
  }),
  recovery: command({
    schema: recoveryPayload,
    roles: fieldRoles,
    rule: recordRecovery,
    needs: ({customerId, vanId, counts}) => [customerId, vanId, ...typeIdsOf(counts)],
  }),
  recoveryVoid: command({
    schema: recoveryVoidPayload,
    roles: managers,
    rule: voidRecovery,
    needs: ({recoveryId}) => [recoveryId],
  }),
};
