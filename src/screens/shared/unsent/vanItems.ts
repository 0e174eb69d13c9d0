import type {ItemWordings} from './ItemWording';

export const vanItems: ItemWordings<'vanLoad'> = {
  vanLoad: {
    icon: 'van-utility',
    title: 'vans.request',
    subjectOf: ({vanId}, books) => books.warehouses[vanId]?.name,
    fix: (initial, go) => go.to('VanLoadForm', {initial}),
  },
};
