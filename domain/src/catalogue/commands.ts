import {managers} from '../accounts/member';
import {command} from '../command';
import {capTypePayload, packagingTypePayload, saveCapType, savePackagingType} from './packaging';
import {listPricePayload, priceListPayload, saveListPrice, savePriceList} from './priceList';
import {productBarcodePayload, productPayload} from './product';
import {addProductBarcode, saveProduct} from './saveProduct';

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
  priceList: command({
    schema: priceListPayload,
    roles: managers,
    rule: savePriceList,
    needs: ({id}) => [id],
  }),
  listPrice: command({
    schema: listPricePayload,
    roles: managers,
    rule: saveListPrice,
    needs: ({priceListId, productId}) => [priceListId, productId],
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
