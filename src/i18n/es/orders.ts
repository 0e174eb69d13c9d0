import type {orders as english} from '../en/orders';

export const orders: typeof english = {
  order: 'Pedido',
  cancellation: 'Cancelación de pedido',
  problems: {
    overCredit: '{{overCents}} por encima del límite de crédito',
    unknownPrice: '{{name}} nunca ha tenido este precio.',
    orderSigned: 'El pedido ya está firmado.',
    orderCancelled: 'El pedido está cancelado.',
  },
};
