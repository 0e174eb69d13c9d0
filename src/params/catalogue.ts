import type {RecordFormParams} from './recordForm';

export type CatalogueList = 'Scan' | 'Products' | 'Packaging';

export type CatalogueParams = {
  Product: {id: string};
  ProductForm: RecordFormParams<'product'>;
  PackagingTypeForm: RecordFormParams<'packagingType'>;
  CapTypeForm: RecordFormParams<'capType'>;
};
