import type {stock as english} from '../en/stock';

export const stock: typeof english = {
  stock: 'Stock',
  inStock: '{{count, number}} en stock',
  low: 'Bajo {{count, number}}',
  out: 'Agotado',
  empty: 'Aquí no hay existencias',
  emptyText: 'La mercancía aparece cuando un almacenero la recibe o la cuenta.',
  receiveGoods: 'Recibir mercancía',
  movements: 'Movimientos',
  noMovements: 'No hay movimientos',
  noMovementsText: 'Aquí aparece cada entrada, venta y recuento de este producto.',
  warehouse: 'Almacén',
  warehouses: 'Almacenes y furgonetas',
  newWarehouse: 'Nuevo almacén',
  noWarehouses: 'Aún no hay almacenes',
  noWarehousesText: 'Añade los locales y las furgonetas donde tienes existencias.',
  managerAddsWarehouses: 'Aún no hay ningún almacén. Un gerente puede añadirlo.',
  type: 'Tipo',
  noDriver: 'Sin repartidor',
  driverHint: 'Solo este repartidor vende desde la furgoneta.',
  noDriversYet:
    'Nadie es repartidor todavía. Un administrador invita a las personas desde Ajustes.',
  types: {
    fixed: 'Almacén fijo',
    van: 'Furgoneta',
  },
  moveKinds: {
    receipt: 'Entrada',
    receiptReversal: 'Anulación',
    purchaseReturn: 'Al proveedor',
  },
  problems: {
    stockShort: 'No hay existencias suficientes.',
    needsFixedWarehouse: 'Elige un almacén fijo, no una furgoneta.',
    warehouseTypeIsSet: 'Un almacén no puede cambiar de tipo. Añade otro.',
    notADriver: 'Esta persona no es un repartidor activo. Elige a otra.',
    driverHasVan: 'Este repartidor ya tiene {{name}}.',
  },
  problemLines: {
    stockShort: '{{product}}: faltan {{shortfall, number}}, hay {{available, number}}',
  },
};
