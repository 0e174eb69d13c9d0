/** The GS1 check digit that follows these digits. */
export function checkDigitOf(digits: string): string {
  let sum = 0;
  for (let fromRight = 1; fromRight <= digits.length; fromRight++) {
    sum += Number(digits[digits.length - fromRight]) * (fromRight % 2 === 1 ? 3 : 1);
  }
  return String((10 - (sum % 10)) % 10);
}

export function hasRightCheckDigit(digits: string): boolean {
  return digits.endsWith(checkDigitOf(digits.slice(0, -1)));
}

/** The last of UPC-E's six digits says where the zeros were taken out. */
function withZerosRestored(six: string): string {
  const pattern = six.charAt(5);
  if (pattern <= '2') return `${six.slice(0, 2)}${pattern}0000${six.slice(2, 5)}`;
  if (pattern === '3') return `${six.slice(0, 3)}00000${six.slice(3, 5)}`;
  if (pattern === '4') return `${six.slice(0, 4)}00000${six.slice(4, 5)}`;
  return `${six.slice(0, 5)}0000${pattern}`;
}

/**
 * The UPC-A that a UPC-E stands for. Scanners send its six digits alone, after the number
 * system, or between the number system and the check digit. A check digit that was sent is kept.
 */
export function expandUpcE(digits: string): string {
  const full = digits.length === 6 ? `0${digits}` : digits;
  const body = full.charAt(0) + withZerosRestored(full.slice(1, 7));
  return body + (full.charAt(7) || checkDigitOf(body));
}
