export * from './commands';
export * from './stock';
export * from './warehouse';
