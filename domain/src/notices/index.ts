export * from './commands';
export * from './earlierRole';
export * from './matters';
export * from './notice';
