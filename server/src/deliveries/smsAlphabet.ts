/** A segment holds 160 characters of GSM's alphabet, but only 70 once any other is among them. */
export const SEGMENT_LENGTH = 160;

const OUTSIDE_GSM = /[^ -Z_a-z£¥¤§¡¿àäåæèéìñòöøùüßÄÅÆÇÉÑÖØÜ]/gu;

/** Drops the accents that GSM's alphabet lacks, and makes quotes, dashes and spaces plain. */
export function inSmsAlphabet(text: string): string {
  return text
    .normalize()
    .replace(/[‘’´`]/g, "'")
    .replace(/[“”«»]/g, '"')
    .replace(/[–—]/g, '-')
    .replace(OUTSIDE_GSM, sign => {
      const plain = sign.normalize('NFKD').replace(/\p{Mark}/gu, '');
      return /^[ -~]+$/.test(plain) ? plain : sign;
    });
}
