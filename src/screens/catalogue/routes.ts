import {managers, roles} from '@draybook/domain';
import {selectBooks} from '../../features/books';
import type {CatalogueList, CatalogueParams} from '../../params/catalogue';
import type {ListEntry, ScreensOf} from '../shared/Area';
import {CapTypeForm} from './CapTypeForm';
import {PackagingScreen} from './PackagingScreen';
import {PackagingTypeForm} from './PackagingTypeForm';
import {PriceListForm} from './priceLists/PriceListForm';
import {PriceListScreen} from './priceLists/PriceListScreen';
import {PriceListsScreen} from './priceLists/PriceListsScreen';
import {ProductForm} from './ProductForm';
import {ProductScreen} from './ProductScreen';
import {ProductsScreen} from './ProductsScreen';
import {ScanScreen} from './ScanScreen';

export const catalogueLists: Record<CatalogueList, ListEntry> = {
  Scan: {
    component: ScanScreen,
    title: 'scanning.scan',
    icon: 'barcode-scan',
    roles,
    tab: {manager: 3, keeper: 3, rep: 3, driver: 3},
  },
  Products: {
    component: ProductsScreen,
    title: 'catalogue.products',
    icon: 'bottle-wine',
    roles,
    section: 'catalogue',
  },
  PriceLists: {
    component: PriceListsScreen,
    title: 'catalogue.priceLists.title',
    icon: 'tag-multiple',
    roles: managers,
    section: 'catalogue',
    selectIsUsed: state => Object.keys(selectBooks(state).priceLists).length > 0,
  },
  Packaging: {
    component: PackagingScreen,
    title: 'catalogue.packagingAndCaps',
    icon: 'package-variant',
    roles: managers,
    section: 'catalogue',
  },
};

export const catalogueScreens: ScreensOf<CatalogueParams> = {
  Product: ProductScreen,
  ProductForm,
  PriceList: PriceListScreen,
  PriceListForm,
  PackagingTypeForm,
  CapTypeForm,
};
