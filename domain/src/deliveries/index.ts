export * from './code';
export * from './commands';
export * from './delivery';
export * from './deliveryDay';
export * from './dispatch';
export * from './ping';
export * from './takenOff';
