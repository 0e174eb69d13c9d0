export * from './account';
export * from './entries';
export * from './post';
export * from './recount';
export * from './settle';
