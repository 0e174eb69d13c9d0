import type {emptiesCommands} from '@draybook/domain';
import type {ItemWordings} from './ItemWording';

export const emptiesItems: ItemWordings<keyof typeof emptiesCommands> = {
  emptiesCount: {
    icon: 'recycle',
    title: 'empties.count',
    subjectOf: ({warehouseId}, books) => books.warehouses[warehouseId]?.name,
    fix: (initial, go) => go.to('EmptiesCountForm', {initial}),
  },
  supplierStatement: {
    icon: 'file-document-outline',
    title: 'empties.statement',
    subjectOf: ({supplierId}, books) => books.suppliers[supplierId]?.name,
    fix: (initial, go) => go.to('SupplierStatementForm', {initial}),
  },
  packagingCorrection: {
    icon: 'pencil',
    title: 'empties.corrected',
    subjectOf: ({receiptId}, books) => books.receipts[receiptId]?.number,
  },
};
