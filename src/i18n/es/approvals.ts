import type {approvals as english} from '../en/approvals';

export const approvals: typeof english = {
  approve: 'Aprobar',
  approved: 'Solicitud aprobada',
  approved_recoveries: 'Recogida confirmada',
  approvedBy: 'Aprobado por {{name}}',
  reject: 'Rechazar',
  rejected: 'Solicitud rechazada',
  rejectedBy: 'Rechazado por {{name}}',
  rejectQuestion: '¿Por qué lo rechazas?',
  rejectText: 'Quien lo envió verá tu motivo.',
  connectionNeeded: 'Necesitas conexión para aprobar o rechazar.',
  problems: {
    notWaiting: 'Esto ya no espera ninguna decisión.',
    alreadyDecided: '{{name}} ya lo ha decidido.',
  },
};
