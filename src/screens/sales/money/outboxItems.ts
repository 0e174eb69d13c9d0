import type {ItemWordings} from '../../settings/ItemWording';
import {customerOf} from '../../shared/customerOf';

export const moneyItems: ItemWordings<'payment' | 'paymentVoid' | 'iou' | 'iouSettle'> = {
  payment: {icon: 'cash', title: 'money.payment', subjectOf: customerOf, isFinal: () => true},
  paymentVoid: {
    icon: 'cash-remove',
    title: 'money.voiding',
    subjectOf: ({paymentId}, books) => customerOf(books.payments[paymentId], books),
  },
  iou: {
    icon: 'file-sign',
    title: 'money.iou',
    subjectOf: customerOf,
    fix: (initial, go) => go.to('IouForm', {initial}),
  },
  iouSettle: {
    icon: 'file-check',
    title: 'money.settling',
    subjectOf: ({iouId}, books) => customerOf(books.ious[iouId], books),
  },
};
