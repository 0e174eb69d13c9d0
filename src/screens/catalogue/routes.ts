import {managers, roles} from '@draybook/domain';
import type {CatalogueList, CatalogueParams} from '../../params/catalogue';
import type {ListEntry, ScreensOf} from '../shared/Area';
import {CapTypeForm} from './CapTypeForm';
import {PackagingScreen} from './PackagingScreen';
import {PackagingTypeForm} from './PackagingTypeForm';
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
  PackagingTypeForm,
  CapTypeForm,
};
