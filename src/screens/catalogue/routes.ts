import {
  managers,
  roles,
  type CapType,
  type PackagingType,
  type ProductPayload,
} from '@draybook/domain';
import type {ListEntry, ScreensOf} from '../../navigation/Area';
import {CapTypeForm} from './CapTypeForm';
import {ImportScreen} from './import/ImportScreen';
import {PackagingScreen} from './PackagingScreen';
import {PackagingTypeForm} from './PackagingTypeForm';
import {ProductForm} from './ProductForm';
import {ProductScreen} from './ProductScreen';
import {ProductsScreen} from './ProductsScreen';
import {ScanScreen} from './ScanScreen';

export type CatalogueList = 'Scan' | 'Products' | 'Packaging';

export type CatalogueParams = {
  Product: {id: string};
  ProductForm: {initial?: Partial<ProductPayload>};
  ProductImport: object;
  PackagingTypeForm: {initial?: Partial<PackagingType>};
  CapTypeForm: {initial?: CapType};
};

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
  ProductImport: ImportScreen,
  PackagingTypeForm,
  CapTypeForm,
};
