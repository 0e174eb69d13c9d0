const PLAIN = /^[ -~]*$/;

/** A text without its case and accents. */
export function fold(text: string): string {
  // On Hermes, `normalize` calls into native code, and most texts have no need of it.
  const bare = PLAIN.test(text) ? text : text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  return bare.toLowerCase();
}
