import {roles, warehouseRoles} from '@draybook/domain';
import type {SharingOf} from '../sync/Sharing';

export const catalogueSharing: SharingOf<
  'products' | 'priceLists' | 'packagingTypes' | 'capTypes'
> = {
  products: {
    fields: {
      id: 'plain',
      name: 'plain',
      barcode: 'plain',
      itemNumber: 'plain',
      unit: 'plain',
      priceCents: 'plain',
      pastPricesCents: 'plain',
      replacedPrices: 'plain',
      replacedOffers: 'plain',
      replacedPackaging: 'plain',
      replacedCasePackaging: 'plain',
      replacedCaseSizes: 'plain',
      listPrices: 'plain',
      costCents: 'plain',
      casePriceCents: 'plain',
      caseCostCents: 'plain',
      supplierId: 'plain',
      category: 'plain',
      lowStockQty: 'plain',
      caseSize: 'plain',
      caseBarcodes: 'plain',
      packagingTypeId: 'plain',
      casePackagingTypeId: 'plain',
      capsPerUnit: 'plain',
      archived: 'plain',
    },
    roles,
    hidden: ({role}) => (warehouseRoles.includes(role) ? [] : ['costCents', 'caseCostCents']),
  },
  priceLists: {fields: {id: 'plain', name: 'plain', archived: 'plain'}, roles},
  packagingTypes: {
    fields: {
      id: 'plain',
      name: 'plain',
      depositCents: 'plain',
      replacedDeposits: 'plain',
      archived: 'plain',
    },
    roles,
  },
  capTypes: {fields: {id: 'plain', name: 'plain'}, roles},
};
