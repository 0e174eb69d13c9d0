import type {ItemWordings} from '../../settings/ItemWording';
import {customerOf} from '../../shared/customerOf';

export const returnItems: ItemWordings<'salesReturn' | 'recovery'> = {
  salesReturn: {icon: 'keyboard-return', title: 'returns.return', subjectOf: customerOf},
  recovery: {icon: 'recycle', title: 'returns.recovery', subjectOf: customerOf},
};
