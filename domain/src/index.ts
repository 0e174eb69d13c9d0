export * from './catalogue/symbology';
export * from './position';
