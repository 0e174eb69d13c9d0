export * from './createStandInDevice';
