export * from './answers';
export * from './arrivals';
export * from './byUnit';
export * from './money';
export * from './packaging';
export * from './period';
export * from './sales';
export * from './vans';
