import type {transfers as english} from '../en/transfers';

export const transfers: typeof english = {
  transfer: 'Traspaso',
  receipt: 'Traspaso recibido',
  stockCount: 'Recuento de stock',
  problems: {
    notOwnVan: 'Esta no es tu furgoneta.',
    transferReceived: 'Este traspaso ya está recibido.',
    lossNeedsReason: 'Indica por qué llegó menos de lo enviado.',
    moreThanSent: 'Es más de lo que se envió.',
  },
  problemLines: {
    moreThanSent: '{{product}}: {{qty, number}} contados, {{sent, number}} enviados',
  },
};
