import {customerOf} from './customerOf';
import type {ItemWordings} from './ItemWording';

export const moneyItems: ItemWordings<
  'payment' | 'paymentVoid' | 'refund' | 'refundVoid' | 'adjustment' | 'iou' | 'iouSettle'
> = {
  payment: {
    icon: 'cash',
    title: 'money.payment',
    subjectOf: customerOf,
    centsOf: ({amountCents}) => amountCents,
    isFinal: ({replacesId}) => !replacesId,
  },
  paymentVoid: {
    icon: 'cash-remove',
    title: 'corrections.paymentVoid.done',
    subjectOf: ({paymentId}, books) => customerOf(books.payments[paymentId], books),
  },
  refund: {
    icon: 'cash-refund',
    title: 'corrections.refund',
    subjectOf: customerOf,
    centsOf: ({amountCents}) => amountCents,
    isFinal: ({replacesId}) => !replacesId,
  },
  refundVoid: {
    icon: 'cancel',
    title: 'corrections.refundVoid.done',
    subjectOf: ({refundId}, books) => customerOf(books.refunds[refundId], books),
  },
  adjustment: {
    icon: 'plus-minus-variant',
    title: 'corrections.adjustment',
    subjectOf: customerOf,
    centsOf: ({amountCents}) => amountCents,
    fix: (initial, go) => go.to('AdjustmentForm', {initial}),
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
