export const orders = {
  order: 'Order',
  cancellation: 'Order cancellation',
  problems: {
    overCredit: '{{overCents}} over the credit limit',
    unknownPrice: '{{name}} has never had this price.',
    orderSigned: 'The order is already signed.',
    orderCancelled: 'The order is cancelled.',
  },
};
