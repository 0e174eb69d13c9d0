type Named = {name: string; phone?: string};

/** The end of a number, which stays the same with a country code or a trunk prefix before it. */
const PHONE_DIGITS = 8;

/** What people add to a firm's name or leave out, as they please. */
const TRIMMINGS = /^(the|el|la|los|las) |( (ltd|limited|inc|llc|co|sa|sl|srl|ltda|spa))+$/g;

/** A name without its letter case, accents and punctuation. */
export function nameKey(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’]|\.(?!\d)/g, '')
    .replace(/([\s"“”()/_–-]|,(?!\d))+/g, ' ')
    .trim();
}

export function phoneKey(phone: string): string {
  return phone.replace(/\D/g, '').slice(-PHONE_DIGITS);
}

/** An item number or a customer number is the same in any letter case. */
export function numberKey(number: string): string {
  return number.toLowerCase();
}

/** "The Harbour Brewing Co." and "harbour brewing" have the same key. */
export function firmKey(name: string): string {
  return nameKey(name).replace(TRIMMINGS, '').replaceAll(' ', '');
}

function keysOf({name, phone = ''}: Named): string[] {
  return [firmKey(name), phoneKey(phone)].filter(Boolean);
}

/** Gives a quick search for another record that has much the same name, or the same phone. */
export function lookAlikeFinder<Row extends Named & {id: string}>(
  rows: readonly Row[],
  ownId: string,
): (typed: Named) => Row | undefined {
  const others = rows.filter(row => row.id !== ownId);
  const byKey = new Map(others.flatMap(row => keysOf(row).map(key => [key, row] as const)));
  return typed => keysOf(typed).flatMap(key => byKey.get(key) ?? [])[0];
}
