import type {home as english} from '../en/home';

export const home: typeof english = {
  home: 'Inicio',
  todayCount: '{{count, number}} hoy',
  lateCount: '{{count, number}} tarde',
  toPick: 'Por preparar',
  onTheRoad: '{{count, number}} en reparto',
  failedCount_one: '{{count, number}} fallida',
  failedCount_other: '{{count, number}} fallidas',
  nextAtDock: 'Próximo en el muelle',
  nextStop: 'Próxima parada',
  toDeliver_one: '{{count, number}} entrega por hacer',
  toDeliver_other: '{{count, number}} entregas por hacer',
  rejected: {
    customers: 'Se rechazó la tienda {{name}}',
    ious: 'Se rechazó el pagaré de {{name}}',
    recoveries: 'Se rechazaron los envases de {{name}}',
    vanLoads: 'Se rechazó la solicitud de {{name}}',
  },
  atTheStore: 'En la tienda',
  tiles: {
    receive: 'Recibir',
    transfer: 'Traspasar',
    count: 'Contar',
    dispatch: 'Expedir',
    vanLoads: 'Cargas',
    sendBack: 'Devolver',
    order: 'Pedido',
    vanSale: 'Venta',
    payment: 'Cobro',
    iou: 'Pagaré',
    return: 'Devolución',
    empties: 'Envases',
    newStore: 'Nueva tienda',
  },
  firstSteps: 'Primeros pasos · {{done}} de {{all}}',
  steps: {
    warehouses: {
      title: 'Añade tu almacén',
      text: 'Donde guardas la mercancía',
    },
    products: {
      title: 'Añade un producto',
      text: 'Escanea uno o importa tu lista de precios',
    },
    customers: {
      title: 'Añade tus tiendas',
      text: 'Escribe una o impórtalas con sus deudas',
    },
    stock: {
      title: 'Registra tus existencias',
      text: 'Cuéntalas o importa un inventario',
    },
    suppliers: {
      title: 'Añade un proveedor',
      text: 'A quién le compras',
    },
    purchaseOrders: {
      title: 'Haz tu primer pedido',
      text: 'Y escanea la mercancía cuando llegue',
    },
  },
};
