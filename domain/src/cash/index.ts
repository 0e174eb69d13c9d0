export * from './bag';
export * from './commands';
export * from './handIn';
