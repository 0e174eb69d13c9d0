/** Android can't read back an entry over 2 MB. This many characters are under 1 MB in UTF-8. */
const PART_LENGTH = 300_000;

export function inParts(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    const part = text.slice(start, start + PART_LENGTH);
    const endsInHalfACharacter = /[\uD800-\uDBFF]/.test(part.slice(-1));
    parts.push(endsInHalfACharacter ? part.slice(0, -1) : part);
    start += endsInHalfACharacter ? part.length - 1 : part.length;
  }
  return parts;
}
