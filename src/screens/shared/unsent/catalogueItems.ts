import type {catalogueCommands} from '@draybook/domain';
import type {ItemWordings} from './ItemWording';

export const catalogueItems: ItemWordings<keyof typeof catalogueCommands> = {
  product: {
    icon: 'bottle-wine',
    title: 'catalogue.product',
    subjectOf: product => product.name,
    fix: (initial, go) => go.to('ProductForm', {initial}),
  },
  productBarcode: {
    icon: 'barcode',
    title: 'catalogue.barcode',
    subjectOf: ({productId}, books) => books.products[productId]?.name,
  },
  packagingType: {
    icon: 'package-variant',
    title: 'catalogue.packagingType',
    subjectOf: type => type.name,
  },
  capType: {icon: 'circle-slice-8', title: 'catalogue.capType', subjectOf: type => type.name},
};
