import type {customers as english} from '../en/customers';

export const customers: typeof english = {
  customer: 'Cliente',
  noneApproved: 'Aún no hay clientes aprobados. Añade uno en Clientes y un gerente lo aprobará.',
  route: 'Ruta',
  checkIn: 'Llegada',
  checkOut: 'Salida',
  problems: {
    customerNotApproved: '{{name}} aún no está aprobado.',
    managerChangesTerms:
      'Solo un gerente cambia el teléfono o el límite de crédito de un cliente aprobado.',
    notInTheField: 'Elige un vendedor, repartidor o gerente activo.',
    visitOpen: 'Termina antes tu visita abierta.',
    visitEnded: 'Esta visita ya terminó.',
  },
};
