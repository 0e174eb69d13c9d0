export * from './commands';
export * from './purchaseOrder';
export * from './purchaseReturn';
export * from './receipt';
export * from './receiptReversal';
export * from './savePurchaseOrder';
export * from './supplier';
