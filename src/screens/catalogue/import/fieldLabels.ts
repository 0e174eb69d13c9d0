import type {ImportField} from '@draybook/domain';
import type {ParseKeys} from 'i18next';

export const fieldLabels = {
  name: 'shell.name',
  barcode: 'catalogue.barcode',
  price: 'catalogue.price',
  cost: 'catalogue.cost',
  category: 'catalogue.category',
  unit: 'catalogue.unit',
  caseSize: 'catalogue.caseSize',
  caseBarcode: 'catalogue.caseBarcode',
} as const satisfies Record<ImportField, ParseKeys>;
