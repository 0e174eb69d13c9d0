/** How a code was printed. A keyboard or a wedge scanner doesn't say, so its codes are `typed`. */
export type Symbology =
  | 'ean-8'
  | 'ean-13'
  | 'upc-a'
  | 'upc-e'
  | 'itf'
  | 'code-39'
  | 'code-128'
  | 'data-matrix'
  | 'qr'
  | 'typed';

export type Code = {text: string; symbology: Symbology};
