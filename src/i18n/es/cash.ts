import type {cash as english} from '../en/cash';

export const cash: typeof english = {
  cash: 'Efectivo',
  handIns: 'Liquidaciones',
  youHold: 'Tu efectivo',
  toHandIn: 'Efectivo por entregar',
  seeAll: 'Ver todo',
  seePayments: 'Ver cobros',
  stillHeld: 'Por entregar',
  handedIn: 'Entregado',
  refunded: 'Reembolsado en efectivo',
  writtenOff: 'Dado de baja',
  lastHandedIn: 'Última liquidación: {{day}}',
  neverHandedIn: 'Aún sin liquidar',
  behindIt: 'De dónde viene',
  noHandIns: 'Aún no hay liquidaciones',
  noHandInsText:
    'El efectivo queda a cargo de quien lo cobró hasta que lo cuenta el almacén o un gerente.',
  count: 'Contar efectivo',
  confirm: 'Confirmar liquidación',
  handedInBy: 'Lo entrega',
  nobodyElse: 'Aún no trabaja nadie más aquí.',
  expected: 'Esperado',
  counted: 'Contado',
  note: 'Nota',
  exact: 'Cuadra',
  short: 'Faltan {{amount}}',
  over: 'Sobran {{amount}}',
  shortText:
    'Lo que falta queda a cargo de la persona hasta que lo paga o un gerente lo da de baja.',
  overText: 'Puede haber un cobro sin enviar, o anulado y sin repetir. Cuadrará cuando conste.',
  writeOff: 'Dar de baja',
  writeOffText: 'La diferencia se cierra y la persona deja de responder por ella.',
  kinds: {
    counted: {title: 'Liquidación', expected: 'Esperado', by: 'Contado por'},
    writtenOff: {title: 'Baja de efectivo', expected: 'Faltante', by: 'Decidido por'},
  },
  problems: {
    ownCash: 'Tu efectivo debe contarlo otra persona del almacén o un gerente.',
    writeOffTooLarge: 'El faltante es ahora de {{shortCents}}. Revísalo de nuevo.',
  },
};
