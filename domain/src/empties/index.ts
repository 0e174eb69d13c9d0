export * from './balances';
export * from './commands';
export * from './emptiesCount';
export * from './receiptPackaging';
export * from './typeCounts';
