import {managers} from '../accounts/member';
import {command} from '../command';
import {capTypePayload, packagingTypePayload, saveCapType, savePackagingType} from './packaging';
import {addProductBarcode, productBarcodePayload, productPayload, saveProduct} from './product';

export const catalogueCommands = {
  product: command({
    schema: productPayload,
    roles: managers,
    rule: saveProduct,
    needs: ({id, packagingTypeId, casePackagingTypeId, supplierId}) => [
      id,
      packagingTypeId,
      casePackagingTypeId,
      supplierId,
    ],
  }),
  productBarcode: command({
    schema: productBarcodePayload,
    roles: managers,
    rule: addProductBarcode,
    needs: ({productId}) => [productId],
  }),
  packagingType: command({
    schema: packagingTypePayload,
    roles: managers,
    rule: savePackagingType,
    needs: ({id}) => [id],
  }),
  capType: command({
    schema: capTypePayload,
    roles: managers,
    rule: saveCapType,
    needs: ({id}) => [id],
  }),
};
