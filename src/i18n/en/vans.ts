export const vans = {
  request: 'Van load or unload',
  problems: {
    needsVan: 'Choose a van.',
    restUnexplained: 'Say whether the rest is still on the van or missing.',
    emptiesShort: 'The van holds only {{held, number}} of {{name}}.',
  },
};
