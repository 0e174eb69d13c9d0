import type {corrections as english} from '../en/corrections';

export const corrections: typeof english = {
  voidedBy: 'Anulado por {{name}}',
  enterAgain: 'Registrar de nuevo',
  seeReplacement: 'Ver el que lo sustituye',
  paymentVoid: {
    title: 'Anular este cobro',
    text: 'Las facturas que cubría vuelven a deberse. No se puede deshacer.',
    confirm: 'Anular el cobro',
    done: 'Cobro anulado',
  },
  supplierInvoiceVoid: {
    title: 'Anular esta factura',
    text: 'Su número, sus recepciones y sus devoluciones quedan libres para registrarse de nuevo.',
    confirm: 'Anular la factura',
    done: 'Factura anulada',
  },
  refundVoid: {
    title: 'Anular este reembolso',
    text: 'El dinero vuelve a la cuenta de la tienda. No se puede deshacer.',
    confirm: 'Anular el reembolso',
    done: 'Reembolso anulado',
  },
  salesReturnVoid: {
    title: 'Anular esta devolución',
    text: 'La mercancía sale del stock y la tienda pierde el abono. No se puede deshacer.',
    confirm: 'Anular la devolución',
    done: 'Devolución anulada',
  },
  recoveryVoid: {
    title: 'Anular esta recogida',
    text: 'Este recuento deja de contar para la tienda. No se puede deshacer.',
    confirm: 'Anular la recogida',
    done: 'Recogida anulada',
  },
  cashHandInVoid: {
    title: 'Anular este apunte',
    text: 'La persona vuelve a responder por este efectivo. No se puede deshacer.',
    confirm: 'Anular el apunte',
    done: 'Apunte de efectivo anulado',
  },

  refund: 'Reembolso',
  giveRefund: 'Reembolsar',
  confirmRefund: 'Confirmar',
  givenBy: 'Entregado por',
  refundText:
    'Puedes devolver el saldo a favor que ningún pedido necesita. Se avisa a los gerentes.',

  adjustment: 'Ajuste',
  adjust: 'Ajustar la cuenta',
  adjustPackaging: 'Ajustar envases',
  postAdjustment: 'Registrar ajuste',
  adjustmentText:
    'Un ajuste no es una venta. Lo que la tienda debe de más se cobra y envejece como una factura.',
  undoAdjustment: 'Un ajuste erróneo se corrige con otro.',
  countsFrom: 'Cuenta desde',
  postedBy: 'Registrado por',
  owes: {label: 'Dinero', more: 'Debe más', less: 'Debe menos'},
  holds: {label: 'Envases', more: 'Tiene más', less: 'Tiene menos'},
  problems: {
    alreadyVoided: 'Ya está anulado.',
    notVoided: 'Anula primero el original y regístralo de nuevo.',
    alreadyReplaced: 'Alguien ya lo ha registrado de nuevo.',
    notConfirmed: 'Solo se puede anular una recogida confirmada.',
    dayInFuture: 'Elige hoy o un día anterior.',
    refundTooLarge: 'Se le pueden devolver {{refundableCents}} como máximo.',
  },
};
