import type {vans as english} from '../en/vans';

export const vans: typeof english = {
  request: 'Carga o descarga',
  problems: {
    needsVan: 'Elige una furgoneta.',
    restUnexplained: 'Indica si el resto sigue en la furgoneta o falta.',
    emptiesShort: 'La furgoneta solo lleva {{held, number}} de {{name}}.',
  },
};
