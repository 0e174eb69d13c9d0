export * from './commands';
export * from './stock';
export * from './stockCount';
export * from './transfer';
export * from './warehouse';
