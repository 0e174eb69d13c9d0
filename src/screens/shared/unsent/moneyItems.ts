import {customerOf} from './customerOf';
import type {ItemWordings} from './ItemWording';

export const moneyItems: ItemWordings<'payment' | 'paymentVoid' | 'iou' | 'iouSettle'> = {
  payment: {
    icon: 'cash',
    title: 'money.payment',
    subjectOf: customerOf,
    centsOf: ({amountCents}) => amountCents,
    isFinal: () => true,
  },
  paymentVoid: {
    icon: 'cash-remove',
    title: 'money.voiding',
    subjectOf: ({paymentId}, books) => customerOf(books.payments[paymentId], books),
  },
  iou: {
    icon: 'file-sign',
    title: 'money.iou',
    subjectOf: customerOf,
    centsOf: ({amountCents}) => amountCents,
    fix: (initial, go) => go.to('IouForm', {initial}),
  },
  iouSettle: {
    icon: 'file-check',
    title: 'money.settling',
    subjectOf: ({iouId}, books) => customerOf(books.ious[iouId], books),
  },
};
