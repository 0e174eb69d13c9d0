export * from './commands';
export * from './matters';
export * from './notice';
