export * from './choices';
export * from './preview';
