import type {home as english} from '../en/home';

export const home: typeof english = {
  home: 'Inicio',
  todayCount: '{{count, number}} hoy',
  lateCount: '{{count, number}} con retraso',
  nextAtDock: 'Próximo en el muelle',
  sendBack: 'Devolver',
  firstSteps: 'Primeros pasos · {{done}} de {{all}}',
  steps: {
    warehouses: {
      title: 'Añade tu almacén',
      text: 'Donde guardas la mercancía',
    },
    products: {
      title: 'Añade un producto',
      text: 'Escanea su código y ponle precio',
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
