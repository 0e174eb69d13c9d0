export * from './code';
export * from './commands';
export * from './delivery';
export * from './ping';
