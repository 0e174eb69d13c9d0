import type {notices as english} from '../en/notices';

export const notices: typeof english = {
  unseen: 'Ya registrado',
  andMore: 'y {{count, number}} más',
  toSee_one: '{{count, number}} aviso',
  toSee_other: '{{count, number}} avisos',
  toDecide: 'Por decidir',
  seen: 'Vistos',
  seenBy: 'Visto por {{name}}',
  markSeen: 'Marcar como visto',
  markAllSeen: 'Marcar todos como vistos',
  markedSeen: 'Avisos vistos',
  kinds: {
    overridden: 'Salió mercancía pese a una regla',
    refund: 'Dinero reembolsado',
    cashWrittenOff: 'Efectivo faltante dado de baja',
    goodsWrittenOff: 'Mercancía dada de baja',
    vanSaleCancelled: 'Venta de furgoneta cancelada',
    invoicedValueChanged: 'Cambió el valor de mercancía facturada',
    lossReduced: 'Un registro tardío redujo una pérdida',
    oldPrice: 'Vendido a un precio anterior, más bajo',
    neverBought: 'Devuelto sin haberse comprado',
    earlierRole: 'Registrado antes de un cambio de rol',
  },
  lines: {
    goodsWrittenOff: '{{product}}: {{qty, number}}',
    lossReduced: '{{product}}: la pérdida baja en {{qty, number}}',
    oldPrice: '{{product}}: {{chargedCents}}, ahora {{todayCents}}',
    neverBought: '{{product}}: {{qty, number}} sin abono',
  },
  roleThen: 'Rol en ese momento: {{role}}',
};
