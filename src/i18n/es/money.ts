import type {money as english} from '../en/money';

export const money: typeof english = {
  payment: 'Cobro',
  voiding: 'Cobro anulado',
  iou: 'Pagaré',
  settling: 'Pagaré saldado',
  problems: {
    paymentVoided: 'Este cobro ya está anulado.',
    iouNotOpen: 'Este pagaré ya no está abierto.',
    dueDatePassed: 'La fecha de vencimiento ya pasó. Elige otra posterior.',
  },
};
