export * from './decide';
export * from './decision';
