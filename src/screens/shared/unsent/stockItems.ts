import type {stockCommands} from '@draybook/domain';
import type {ItemWordings} from './ItemWording';
import {nameIn} from './nameIn';

export const stockItems: ItemWordings<keyof typeof stockCommands> = {
  warehouse: {
    icon: 'warehouse',
    title: 'stock.warehouse',
    subjectOf: nameIn('warehouses'),
    fix: (refused, go) => go.to('WarehouseForm', {refused}),
  },
  transfer: {
    icon: 'swap-horizontal',
    title: 'transfers.transfer',
    subjectOf: ({toId}, books) => books.warehouses[toId]?.name,
    fix: (refused, go) => go.to('TransferForm', {refused}),
  },
  transferReceipt: {
    icon: 'swap-horizontal',
    title: 'transfers.receipt',
    subjectOf: ({transferId}, books) => books.transfers[transferId]?.number,
    fix: (refused, go) => go.to('TransferCount', {transferId: refused.transferId, refused}),
  },
  transferCancel: {
    icon: 'cancel',
    title: 'stock.moveKinds.transferCancel',
    subjectOf: ({transferId}, books) => books.transfers[transferId]?.number,
  },
  damageNote: {
    icon: 'glass-fragile',
    title: 'stock.damage.title',
    subjectOf: ({warehouseId}, books) => books.warehouses[warehouseId]?.name,
    fix: (initial, go) => go.to('DamageNoteForm', {initial}),
  },
  stockCount: {
    icon: 'clipboard-list',
    title: 'stock.counts.count',
    subjectOf: ({warehouseId}, books) => books.warehouses[warehouseId]?.name,
    fix: (refused, go) => go.to('StockCounting', {warehouseId: refused.warehouseId, refused}),
  },
};
