export * from './commands';
export * from './holdings';
export * from './vanLoad';
