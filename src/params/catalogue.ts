import type {RecordFormParams} from './recordForm';

export type CatalogueList = 'Scan' | 'Products' | 'PriceLists' | 'Packaging';

export type CatalogueParams = {
  Product: {id: string};
  ProductForm: RecordFormParams<'product'>;
  PriceList: {id: string};
  PriceListForm: RecordFormParams<'priceList'>;
  PackagingTypeForm: RecordFormParams<'packagingType'>;
  CapTypeForm: RecordFormParams<'capType'>;
};
