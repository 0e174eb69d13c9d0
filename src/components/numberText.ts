/** Null for an empty field, and undefined for text that isn't such a number. */
export type Parsed = number | null | undefined;

export function parseWhole(text: string): Parsed {
  const digits = text.trim();
  if (digits === '') return null;
  return /^\d{1,9}$/.test(digits) ? Number(digits) : undefined;
}

/** Takes a decimal comma or point, since the number pad follows the phone and not the app. */
export function parseCents(text: string): Parsed {
  const match = /^(\d{0,9})(?:[.,](\d{0,2}))?$/.exec(text.trim());
  if (!match) return undefined;
  const [, units = '', fraction = ''] = match;
  if (units === '' && fraction === '') return null;
  return Number(units) * 100 + Number(fraction.padEnd(2, '0'));
}

export function writeCents(cents: number, decimalMark: string): string {
  return (cents / 100).toFixed(2).replace('.', decimalMark);
}
