import {customerOf} from './customerOf';
import type {ItemWordings} from './ItemWording';

export const returnItems: ItemWordings<
  'salesReturn' | 'salesReturnVoid' | 'recovery' | 'recoveryVoid'
> = {
  salesReturn: {
    icon: 'keyboard-return',
    title: 'returns.return',
    subjectOf: customerOf,
    fix: (initial, go) => go.to('SalesReturnForm', {initial}),
  },
  recovery: {
    icon: 'recycle',
    title: 'returns.recovery',
    subjectOf: customerOf,
    fix: (initial, go) => go.to('RecoveryForm', {initial}),
  },
  salesReturnVoid: {
    icon: 'cancel',
    title: 'corrections.salesReturnVoid.done',
    subjectOf: ({salesReturnId}, books) => customerOf(books.salesReturns[salesReturnId], books),
  },
  recoveryVoid: {
    icon: 'cancel',
    title: 'corrections.recoveryVoid.done',
    subjectOf: ({recoveryId}, books) => customerOf(books.recoveries[recoveryId], books),
  },
};
