export const returns = {
  return: 'Customer return',
  recovery: 'Recovery',
};
