export const imports = {
  title: 'Import products',
};
