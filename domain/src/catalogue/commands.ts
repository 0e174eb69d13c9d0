import {managers} from '../accounts/member';
import {command} from '../command';
import {capTypePayload, packagingTypePayload, saveCapType, savePackagingType} from './packaging';
import {addProductBarcode, productBarcodePayload, productPayload, saveProduct} from './product';

export const catalogueCommands = {
  product: command(productPayload, managers, saveProduct),
  productBarcode: command(productBarcodePayload, managers, addProductBarcode),
  packagingType: command(packagingTypePayload, managers, savePackagingType),
  capType: command(capTypePayload, managers, saveCapType),
};
