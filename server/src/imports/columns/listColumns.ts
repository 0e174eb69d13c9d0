import {wordsOf} from './words';

const UNIT_PRICE = /^((unit )?price|precio( unitario)?)$/;
const CASE_PRICE = /^(case price|price (per )?case|precio (por |de )?caja)$/;

/** A column such as "Price: Bars" or "Case price: Bars" feeds the price list of that name. */
export function listColumnOf(column: string): {field: 'price' | 'casePrice'; name: string} | null {
  const [, label = '', name] = /^([^:]+): ?(.+)$/.exec(column) ?? [];
  if (!name) return null;
  if (CASE_PRICE.test(wordsOf(label))) return {field: 'casePrice', name};
  return UNIT_PRICE.test(wordsOf(label)) ? {field: 'price', name} : null;
}
