import type {downloads as english} from '../en/downloads';

export const downloads: typeof english = {
  periods: {
    everything: 'Todo',
    thisMonth: 'Este mes',
    lastMonth: 'El mes pasado',
    dates: 'Otras fechas',
  },
  statement: 'Estado de cuenta',
  statementDetail: 'Un PDF para enviar o imprimir',
  statementText: 'Cada entrega, pago y devolución, con el saldo y su antigüedad.',
  statementOffline:
    'El PDF necesita conexión. El saldo de hoy y lo pendiente se envían como texto.',
  shareStatement: 'Compartir estado',
  companyData: 'Datos de la empresa',
  export: 'Exportar datos',
  exportDetail: 'Para tu contable o para guardarlos',
  exportText:
    'Un ZIP de archivos CSV para cualquier hoja de cálculo. Productos, clientes y existencias van como están hoy.',
  shareExport: 'Descargar y compartir',
  brokeOff:
    'La descarga no terminó. Revisa la cobertura y el espacio libre, y vuelve a intentarlo.',
};
