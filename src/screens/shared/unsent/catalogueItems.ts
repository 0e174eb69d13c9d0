import type {catalogueCommands} from '@draybook/domain';
import type {ItemWordings} from './ItemWording';
import {nameIn} from './nameIn';

export const catalogueItems: ItemWordings<keyof typeof catalogueCommands> = {
  product: {
    icon: 'bottle-wine',
    title: 'catalogue.product',
    subjectOf: nameIn('products'),
    fix: (refused, go) => go.to('ProductForm', {refused}),
  },
  productBarcode: {
    icon: 'barcode',
    title: 'catalogue.barcode',
    subjectOf: ({productId}, books) => books.products[productId]?.name,
  },
  priceList: {
    icon: 'tag-multiple',
    title: 'catalogue.priceLists.one',
    subjectOf: nameIn('priceLists'),
  },
  listPrice: {
    icon: 'tag-multiple',
    title: 'catalogue.price',
    subjectOf: ({productId}, books) => books.products[productId]?.name,
  },
  packagingType: {
    icon: 'package-variant',
    title: 'catalogue.packagingType',
    subjectOf: nameIn('packagingTypes'),
  },
  capType: {icon: 'circle-slice-8', title: 'catalogue.capType', subjectOf: nameIn('capTypes')},
};
