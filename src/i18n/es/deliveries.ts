import type {deliveries as english} from '../en/deliveries';

export const deliveries: typeof english = {
  dispatch: 'Expedición',
  failedDelivery: 'Entrega fallida',
  photoSignOff: 'Firma con foto',
  problems: {
    photoAwaitsDecision: 'Hay una firma con foto esperando a un gerente.',
    vanSaleStays: 'Una venta de furgoneta se queda con su repartidor.',
    otherDriver: 'Ahora otro repartidor tiene esta entrega.',
    noCodeSent: 'Envía antes un código.',
  },
};
