import {managers, warehouseRoles} from '../accounts/member';
import {command} from '../command';
import {
  cancelPurchaseOrder,
  closePurchaseOrder,
  purchaseOrderStepPayload,
  reopenPurchaseOrder,
} from './endPurchaseOrder';
import {postReceipt} from './postReceipt';
import {postPurchaseReturn, purchaseReturnPayload} from './purchaseReturn';
import {receiptPayload} from './receipt';
import {receiptReversalPayload, reverseReceipt} from './receiptReversal';
import {purchaseOrderPayload, savePurchaseOrder} from './savePurchaseOrder';
import {saveSupplier, supplierPayload} from './supplier';

export const purchasingCommands = {
  supplier: command(supplierPayload, warehouseRoles, saveSupplier),
  purchaseOrder: command(purchaseOrderPayload, warehouseRoles, savePurchaseOrder),
  purchaseOrderCancel: command(purchaseOrderStepPayload, warehouseRoles, cancelPurchaseOrder),
  purchaseOrderClose: command(purchaseOrderStepPayload, warehouseRoles, closePurchaseOrder),
  purchaseOrderReopen: command(purchaseOrderStepPayload, managers, reopenPurchaseOrder),
  receipt: command(receiptPayload, warehouseRoles, postReceipt),
  receiptReversal: command(receiptReversalPayload, warehouseRoles, reverseReceipt),
  purchaseReturn: command(purchaseReturnPayload, warehouseRoles, postPurchaseReturn),
};
