import {customerOf} from './customerOf';
import type {ItemWordings} from './ItemWording';

export const returnItems: ItemWordings<'salesReturn' | 'recovery'> = {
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
};
