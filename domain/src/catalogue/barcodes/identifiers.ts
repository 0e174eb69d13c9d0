/** GS1 application identifiers, from the General Specifications. */

/** An identifier and its value, such as `['10', 'L2641']`. */
export type Element = [identifier: string, value: string];

/** The ranges in which identifiers are assigned. The pattern also gives each one's length. */
const ASSIGNED =
  /^(0[0-3]|1[0-35-7]|2[0-2]|3[07]|9\d|235|24[0-3]|25[013-5]|40[0-3]|41[0-7]|42[0-7]|71[0-7]|(3[1-69]|43|7[02]|8[0-2])\d\d)/;

export function identifierAtStartOf(text: string): string | undefined {
  return ASSIGNED.exec(text)?.[0];
}

/** The number of digits in a value that needs no separator after it. */
export function fixedLengthOf(identifier: string): number | undefined {
  if (identifier === '00') return 18;
  if (/^0[1-3]/.test(identifier)) return 14;
  if (/^(1[1-9]|3[1-6])/.test(identifier)) return 6;
  if (identifier === '20') return 2;
  if (identifier.startsWith('41')) return 13;
  return undefined;
}
