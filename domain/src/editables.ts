import type {z} from 'zod';
import {editableCapType, editablePackagingType} from './catalogue/packaging';
import {editablePriceList} from './catalogue/priceList';
import {editableProduct} from './catalogue/saveProduct';
import type {Entity, Payloads} from './commands';
import {editableCustomer} from './customers/customer';
import {editableRoute} from './customers/route';
import type {Editable} from './edits';
import {editablePurchaseOrder} from './purchasing/savePurchaseOrder';
import {editableSupplier} from './purchasing/supplier';
import {editableWarehouse} from './stock/warehouse';

const everyKind = {
  product: editableProduct,
  priceList: editablePriceList,
  packagingType: editablePackagingType,
  capType: editableCapType,
  supplier: editableSupplier,
  purchaseOrder: editablePurchaseOrder,
  warehouse: editableWarehouse,
  customer: editableCustomer,
  route: editableRoute,
};

/** The commands that edit a record whose id is known, and otherwise make it. */
export type EditableEntity = keyof typeof everyKind;

export type EditedTables = {[Name in EditableEntity]: (typeof everyKind)[Name]['table']};
export type FormFields = {[Name in EditableEntity]: z.output<(typeof everyKind)[Name]['fields']>};

export const editables: {
  [Name in EditableEntity]: Editable<EditedTables[Name], FormFields[Name], Payloads[Name]>;
} = everyKind;

export function isEditable(entity: Entity): entity is EditableEntity {
  return entity in editables;
}
