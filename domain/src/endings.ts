import type {Entity, Payloads} from './commands';
import type {Refusal} from './refusal';
import type {Attempt} from './tryCommand';

/** A command that ends a record. */
type Ending<Payload> = {
  /** The refusals that say it has ended already. */
  doneWhen: Refusal['code'][];
  /** The record that it takes back, as if it had never been made. */
  undoes?(payload: Payload): string;
};

const endings: {[Name in Entity]?: Ending<Payloads[Name]>} = {
  purchaseOrderCancel: {
    doneWhen: ['purchaseOrderCancelled', 'purchaseOrderClosed'],
    undoes: ({purchaseOrderId}) => purchaseOrderId,
  },
  purchaseOrderClose: {doneWhen: ['purchaseOrderClosed', 'purchaseOrderCancelled', 'nothingDue']},
  receiptReversal: {doneWhen: ['receiptReversed'], undoes: ({receiptId}) => receiptId},
  supplierInvoiceVoid: {
    doneWhen: ['alreadyVoided'],
    undoes: ({supplierInvoiceId}) => supplierInvoiceId,
  },
  transferCancel: {doneWhen: ['transferCancelled'], undoes: ({transferId}) => transferId},
  receiptCorrection: {doneWhen: ['nothingToCorrect']},
  visitCheckOut: {doneWhen: ['visitEnded']},
  orderCancel: {doneWhen: ['orderCancelled'], undoes: ({orderId}) => orderId},
  vanLoadWithdrawal: {doneWhen: [], undoes: ({vanLoadId}) => vanLoadId},
  deliveryFailure: {doneWhen: ['orderCancelled']},
  paymentVoid: {doneWhen: ['paymentVoided'], undoes: ({paymentId}) => paymentId},
  refundVoid: {doneWhen: ['alreadyVoided'], undoes: ({refundId}) => refundId},
  salesReturnVoid: {doneWhen: ['alreadyVoided'], undoes: ({salesReturnId}) => salesReturnId},
  recoveryVoid: {doneWhen: ['alreadyVoided'], undoes: ({recoveryId}) => recoveryId},
  cashHandInVoid: {doneWhen: ['alreadyVoided'], undoes: ({cashHandInId}) => cashHandInId},
  iouSettle: {doneWhen: ['iouNotOpen']},
};

/** Whether a refusal means that someone else has already done what the command wanted. */
export function isAlreadyDone(entity: Entity, code: string): boolean {
  return endings[entity]?.doneWhen.some(each => each === code) ?? false;
}

export function recordUndoneBy<Name extends Entity>({
  entity,
  payload,
}: Attempt<Name>): string | undefined {
  return endings[entity]?.undoes?.(payload);
}
