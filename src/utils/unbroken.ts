/** Keeps a quantity or a date on one line. A sum can be wider than that, so it may wrap before a "+". */
export function unbroken(text: string): string {
  return text.replace(/ (?!\+)/g, '\u00a0');
}
