import {managers, warehouseRoles} from '../accounts/member';
import {command} from '../command';
import {typesStatedIn} from '../empties/receiptPackaging';
import {productIdsOf} from '../lists';
import {
  cancelPurchaseOrder,
  closePurchaseOrder,
  purchaseOrderStepPayload,
  reopenPurchaseOrder,
} from './endPurchaseOrder';
import {keepingInvoices} from './keepingInvoices';
import {postReceipt} from './postReceipt';
import {postPurchaseReturn, purchaseReturnPayload} from './purchaseReturn';
import {receiptPayload} from './receipt';
import {correctReceipt, receiptCorrectionPayload} from './receiptCorrection';
import {receiptReversalPayload, reverseReceipt} from './receiptReversal';
import {receivingSettingsPayload, saveReceivingSettings} from './receivingSettings';
import {linesNamedIn, purchaseOrderPayload, savePurchaseOrder} from './savePurchaseOrder';
import {saveSupplier, supplierPayload} from './supplier';
import {
  enterSupplierInvoice,
  supplierInvoicePayload,
  supplierInvoiceVoidPayload,
  voidSupplierInvoice,
} from './supplierInvoice';

export const purchasingCommands = {
  supplier: command({
    schema: supplierPayload,
    roles: warehouseRoles,
    rule: saveSupplier,
    needs: ({id}) => [id],
  }),
  purchaseOrder: command({
    schema: purchaseOrderPayload,
    roles: warehouseRoles,
    rule: keepingInvoices(savePurchaseOrder),
    needs: order => [
      order.id,
      order.supplierId,
      order.warehouseId,
      ...productIdsOf(linesNamedIn(order)),
    ],
  }),
  purchaseOrderCancel: command({
    schema: purchaseOrderStepPayload,
    roles: warehouseRoles,
    rule: cancelPurchaseOrder,
    needs: ({purchaseOrderId}) => [purchaseOrderId],
  }),
  purchaseOrderClose: command({
    schema: purchaseOrderStepPayload,
    roles: warehouseRoles,
    rule: closePurchaseOrder,
    needs: ({purchaseOrderId}) => [purchaseOrderId],
  }),
  purchaseOrderReopen: command({
    schema: purchaseOrderStepPayload,
    roles: warehouseRoles,
    rule: reopenPurchaseOrder,
    needs: ({purchaseOrderId}) => [purchaseOrderId],
  }),
  receipt: command({
    schema: receiptPayload,
    roles: warehouseRoles,
    rule: keepingInvoices(postReceipt),
    needs: ({purchaseOrderId, supplierId, warehouseId, replacesId, lines, ...stated}) => [
      replacesId,
      purchaseOrderId,
      supplierId,
      warehouseId,
      ...productIdsOf(lines),
      ...typesStatedIn(stated),
    ],
  }),
  receiptReversal: command({
    schema: receiptReversalPayload,
    roles: warehouseRoles,
    rule: keepingInvoices(reverseReceipt),
    needs: ({receiptId}) => [receiptId],
  }),
  receiptCorrection: command({
    schema: receiptCorrectionPayload,
    roles: warehouseRoles,
    rule: keepingInvoices(correctReceipt),
    needs: ({receiptId}) => [receiptId],
  }),
  receivingSettings: command({
    schema: receivingSettingsPayload,
    roles: managers,
    rule: saveReceivingSettings,
    needs: () => [],
  }),
  purchaseReturn: command({
    schema: purchaseReturnPayload,
    roles: warehouseRoles,
    rule: postPurchaseReturn,
    needs: ({receiptId, supplierId, warehouseId, lines}) => [
      receiptId,
      supplierId,
      warehouseId,
      ...productIdsOf(lines),
    ],
  }),
  supplierInvoice: command({
    schema: supplierInvoicePayload,
    roles: managers,
    rule: enterSupplierInvoice,
    needs: ({supplierId, replacesId, receiptIds, returnIds}) => [
      supplierId,
      replacesId,
      ...receiptIds,
      ...returnIds,
    ],
  }),
  supplierInvoiceVoid: command({
    schema: supplierInvoiceVoidPayload,
    roles: managers,
    rule: voidSupplierInvoice,
    needs: ({supplierInvoiceId}) => [supplierInvoiceId],
  }),
};
