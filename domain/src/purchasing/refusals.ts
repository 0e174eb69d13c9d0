export type PurchasingRefusal =
  | {code: 'overReceipt'; lines: {productId: string; qty: number; due: number; excess: number}[]}
  | {code: 'belowReceived'; lines: {productId: string; qtyReceived: number}[]}
  | {code: 'beyondReceipt'; lines: {productId: string; requested: number; returnable: number}[]}
  | {code: 'invoiceNumberUsed'; invoiceNumber: string}
  | {code: 'alreadyInvoiced'; number: string | null}
  | {code: 'noCaseSize'; name: string}
  | {code: 'belowReturned'; qtyReturned: number}
  | {code: 'receiptRepeated'; receiptId: string; number: string | null}
  | {
      code:
        | 'purchaseOrderClosed'
        | 'purchaseOrderCancelled'
        | 'purchaseOrderStarted'
        | 'nothingDue'
        | 'nothingToCorrect'
        | 'receiptReversed'
        | 'receiptNotReversed'
        | 'receiptEnteredAgain'
        | 'receiptHasReturns'
        | 'receiptOfOtherSupplier';
    };
