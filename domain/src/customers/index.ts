export * from './commands';
export * from './customer';
export * from './route';
export * from './visit';
