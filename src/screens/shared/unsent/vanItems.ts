import type {ItemWordings} from './ItemWording';

export const vanItems: ItemWordings<'vanLoad' | 'vanLoadWithdrawal'> = {
  vanLoad: {
    icon: 'van-utility',
    title: 'vans.request',
    subjectOf: ({vanId}, books) => books.warehouses[vanId]?.name,
    fix: (initial, go) => go.to('VanLoadForm', {initial}),
  },
  vanLoadWithdrawal: {
    icon: 'undo',
    title: 'vans.withdrawal',
    subjectOf: ({vanLoadId}, books) => books.vanLoads[vanLoadId]?.number,
  },
};
