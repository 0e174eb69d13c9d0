import type {empties as english} from '../en/empties';

export const empties: typeof english = {
  title: 'Envases',
  held: 'En el almacén',
  noneHeld: 'Aquí no hay envases. Llegan de las furgonetas y de las recogidas de los comerciales.',
  beyondBooks: 'Lo entregado supera en {{count, number}} lo registrado. Haz un recuento.',
  noWarehouse: 'Aún no hay almacenes',

  count: 'Recuento de envases',
  startCount: 'Contar envases',
  countHint: 'Anota lo que hay ahora. Un campo vacío conserva su cifra.',
  postCount: 'Registrar el recuento',
  pastCounts: 'Recuentos anteriores',
  noCounts: 'Aún sin contar',
  noCountsText: 'Un recuento ajusta las cifras a lo que hay de verdad.',
  booked: 'Registrado: {{count, number}}',
  foundAndBooked: '{{qty, number}} frente a {{qtyBooked, number}} en el registro',
  matches: 'Coincide',
  note: 'Nota',
  enteredBy: 'Anotado por',

  owed: 'Envases que debemos',
  noneOwed: 'No debemos envases a este proveedor.',
  inOurFavour: '{{count, number}} a nuestro favor',
  capsHandedBack: 'Tapones entregados',
  statement: 'Extracto de envases',
  lastStatement: 'Último extracto',
  enterStatement: 'Anotar extracto',
  statementHint:
    'Anota lo que debemos ahora, según lo acordado con el proveedor. Un campo vacío conserva su cifra.',
  postStatement: 'Registrar el extracto',

  cameIn: 'Envases recibidos',
  withGoods: '{{count, number}} con la mercancía',
  addPackaging: 'Añadir palés u otros envases',
  handedBack: 'Entregado al camión',
  handBack: 'Entregar envases vacíos',
  handBackOthers: 'Entregar otros envases',
  here: '{{count, number}} aquí',
  wentBack: 'Envases devueltos',
  correct: 'Corregir los envases',
  corrected: 'Envases corregidos',

  stores: 'En tiendas',
  suppliers: 'Debidos a proveedores',
  owedOn: 'Depósitos debidos a {{day}}',
  moved: 'Entradas: {{cameIn, number}} · Salidas: {{wentBack, number}}',
  nothingOwed: 'No se deben envases',
  reportNote:
    'Los envases entran con las recepciones y salen en el camión o con una devolución. Un extracto fija lo que se debe.',
  columns: {cameIn: 'Entradas', wentBack: 'Salidas', owed: 'Debidos'},
};
