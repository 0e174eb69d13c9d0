/** A text that wraps takes "330 ml" to its last line, and not "ml" alone. */
export function withUnitAttached(text: string): string {
  return text.replace(/(\d) ([a-z]{1,2})$/i, '$1\u00a0$2');
}
